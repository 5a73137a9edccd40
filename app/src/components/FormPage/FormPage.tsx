import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { styles } from './styles';

interface Props {
  title: string;
  form: FormStatus;
  saveLabel?: string;
  /** At the right of the bar. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A screen that is one form. It goes back once the form is saved. */
export function FormPage({ form, saveLabel, children, ...page }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, saving, saved, failure, submit } = form;

  useLeaveGuard(dirty);
  useEffect(() => {
    if (saved && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  return (
    <Page
      {...page}
      footer={
        <>
          {failure && (
            <Notice tone="danger" text={failure} testID="form-failure" />
          )}
          <Button
            label={saveLabel ?? t('save')}
            busy={saving || saved}
            onPress={submit}
            testID="save"
          />
        </>
      }>
      <View style={styles.content}>{children}</View>
    </Page>
  );
}
