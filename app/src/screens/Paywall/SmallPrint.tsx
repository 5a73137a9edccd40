import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { PRIVACY_URL, TERMS_URL } from '../../config/publisher';
import { styles } from './styles';

const LINKS = [
  ['termsOfUse', TERMS_URL],
  ['privacy', PRIVACY_URL],
] as const;

/** What the stores require beside a subscription's price. */
export function SmallPrint() {
  const { t } = useTranslation('pro');
  return (
    <View>
      <Label variant="caption" tone="secondary" align="center">
        {t('renewal')}
      </Label>
      <View style={styles.links}>
        {LINKS.map(([name, url]) =>
          url ? (
            <Button
              key={name}
              small
              variant="text"
              label={t(name)}
              onPress={() => Linking.openURL(url)}
            />
          ) : null,
        )}
      </View>
    </View>
  );
}
