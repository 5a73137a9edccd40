import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetPanel } from '../../components/Sheet';
import { BACKEND_URL } from '../../config/backend';
import type { StackParams } from '../../config/routes';
import { useAppSelector } from '../../store/hooks';
import { selectTier } from '../../store/selectors/session';
import { styles } from './styles';

export function AddMenu() {
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const pro = useAppSelector(selectTier) === 'pro';
  const address = `${BACKEND_URL}/import`;
  return (
    <SheetPanel
      title={t('add')}
      onClose={() => navigation.goBack()}
      testID="add-menu">
      <View style={styles.ways}>
        <ListRow
          icon="pencil-outline"
          tint="green"
          title={t('menu.manual')}
          detail={t('menu.manualDetail')}
          chevron
          onPress={() => navigation.replace('HoldingForm')}
          testID="add-manual"
        />
        <ListRow
          icon="image-outline"
          tint="violet"
          title={t('menu.screenshot')}
          tag={t('common:pro')}
          detail={t('menu.screenshotDetail')}
          chevron
          divider
          onPress={() =>
            pro
              ? navigation.replace('ScreenshotImport')
              : navigation.replace('Paywall', { reason: 'screenshot' })
          }
          testID="add-screenshot"
        />
        <ListRow
          icon="microphone-outline"
          tint="cyan"
          title={t('menu.voice')}
          detail={t('menu.voiceDetail')}
          chevron
          divider
          onPress={() => navigation.replace('VoiceEntry')}
          testID="add-voice"
        />
      </View>
      <Notice
        icon="file-table-outline"
        text={t('menu.csv', { address })}
        testID="csv-hint"
      />
    </SheetPanel>
  );
}
