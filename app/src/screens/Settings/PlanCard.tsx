import { LIMITS } from '@pit/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Label } from '../../components/Label';
import { useAppSelector } from '../../store/hooks';
import { selectFreeSlotsUsed } from '../../store/selectors/ledgerLists';
import { styles } from './styles';

export function PlanCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const used = useAppSelector(selectFreeSlotsUsed);
  const pro = used === null;
  return (
    <Gradient style={styles.plan} testID="plan-card">
      <View style={styles.planTexts}>
        <Label variant="subheading">{t(pro ? 'plan.pro' : 'plan.free')}</Label>
        <Label variant="small" tone="secondaryOnGradient">
          {pro
            ? t('plan.proUse')
            : t('plan.freeUse', { used, limit: LIMITS.freeTradables })}
        </Label>
      </View>
      <Button
        small
        label={t(pro ? 'plan.manage' : 'plan.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
        testID="open-paywall"
      />
    </Gradient>
  );
}
