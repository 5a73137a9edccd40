import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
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

/** A screen that is one form, made by `usePageForm`. */
export function FormPage({ form, saveLabel, children, ...page }: Props) {
  const { t } = useTranslation();
  const { saving, failure, submit } = form;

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
            busy={saving}
            onPress={submit}
            testID="save"
          />
        </>
      }>
      <View style={styles.content}>{children}</View>
    </Page>
  );
}
