import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { CaptureStatus } from '../../components/CaptureStatus';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Label } from '../../components/Label';
import { LoadingPage } from '../../components/LoadingPage';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useCapture } from '../../hooks/useCapture';
import { useServerInfo } from '../../hooks/useServerInfo';
import { readScreenshot } from '../../services/backend/capture';
import { newId } from '../../services/ids';
import { pickImage } from '../../services/imagePicker';
import type { ImageSource, Media } from '../../services/media';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors/session';
import { styles } from './styles';

export function ScreenshotImport() {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  if (!account) {
    return <LoadingPage />;
  }
  return account.tier === 'pro' ? (
    <Reader />
  ) : (
    <Page title={t('screenshot.title')}>
      <EmptyState
        icon="lock-outline"
        tint="violet"
        title={t('screenshot.proTitle')}
        body={t('screenshot.intro')}
        action={{
          label: t('upgrade'),
          onPress: () =>
            navigation.navigate('Paywall', { reason: 'screenshot' }),
        }}
      />
    </Page>
  );
}

function Reader() {
  const { t } = useTranslation('capture');
  const server = useServerInfo();
  const { state, quota, read, cancel, fail } = useCapture();
  const [picked, setPicked] = useState<{ image: Media; requestId: string }>();
  const allowance = quota?.screenshots;
  const usedUp = allowance?.remaining === 0;
  const disabled = state.status === 'reading' || usedUp;

  useEffect(
    () => () => {
      void picked?.image.release();
    },
    [picked],
  );

  async function pick(source: ImageSource) {
    const image = await pickImage(source).catch(fail);
    if (image) {
      const requestId = newId();
      setPicked({ image, requestId });
      await read(readScreenshot(image, requestId));
    }
  }

  return (
    <Page
      title={t('screenshot.title')}
      testID="screenshot-import"
      footer={
        <>
          <Button
            icon="image-outline"
            label={t('screenshot.choose')}
            disabled={disabled}
            onPress={() => pick('library')}
            testID="choose-image"
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('screenshot.photograph')}
            disabled={disabled}
            onPress={() => pick('camera')}
            testID="take-photo"
          />
        </>
      }>
      {/* It holds no control, so a keyboard needs this stop to scroll it. */}
      <View tabIndex={0} style={styles.content}>
        <CaptureStatus
          kind="screenshot"
          state={state}
          onCancel={cancel}
          onRetry={
            picked &&
            (() => read(readScreenshot(picked.image, picked.requestId)))
          }
        />
        {usedUp && state.status === 'idle' && (
          <Notice tone="warning" text={t('screenshot.usedUp')} />
        )}
        {picked ? (
          <Card>
            <Image
              source={{ uri: picked.image.uri }}
              resizeMode="contain"
              alt={t('screenshot.preview')}
              style={styles.preview}
            />
          </Card>
        ) : (
          <EmptyState
            icon="cellphone-screenshot"
            tint="violet"
            title={t('screenshot.heading')}
            body={t('screenshot.intro')}
          />
        )}
        <View style={styles.facts}>
          {allowance && (
            <Chip
              variant="white"
              label={t('screenshot.remaining', allowance)}
              testID="screenshot-quota"
            />
          )}
          {server && (
            <Label variant="caption" tone="secondary" align="center">
              {t(server.ai ? 'screenshot.byAi' : 'screenshot.byOcr')}
            </Label>
          )}
        </View>
      </View>
    </Page>
  );
}
