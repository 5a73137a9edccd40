import { acceptSchema } from '@pit/core/schemas/family';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useBackend } from '../../hooks/useBackend';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { fieldError } from '../../i18n/fieldError';
import { formatTime } from '../../i18n/format';
import {
  acceptInvite,
  createInvite,
  leaveFamily,
} from '../../services/backend/family';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors/session';
import { styles } from './styles';

interface Props {
  onChanged(): Promise<unknown>;
}

function InviteCard({ onChanged }: Props) {
  const { t } = useTranslation('family');
  const backend = useBackend();
  const now = useAppSelector(selectNow);
  const create = useMutation({
    mutationFn: () => createInvite(backend),
    onError: onChanged,
  });
  const withdraw = useMutation({
    mutationFn: () => leaveFamily(backend),
    onSuccess: () => create.reset(),
  });
  const invite = create.data;
  const error = invite ? withdraw.error : create.error;
  return (
    <Card style={styles.stack}>
      <Label role="heading" aria-level={2} variant="subheading">
        {t('invite.title')}
      </Label>
      {invite && (
        <Label
          selectable
          variant="title"
          align="center"
          style={styles.code}
          testID="invite-code">
          {invite.code}
        </Label>
      )}
      <Label variant="small" tone="secondary">
        {invite
          ? t('invite.about', { time: formatTime(invite.expiresAt, now) })
          : t('invite.replaces')}
      </Label>
      {error && <Notice tone="danger" text={error.message} />}
      {invite ? (
        <Button
          variant="secondary"
          label={t('invite.withdraw')}
          busy={withdraw.isPending}
          onPress={() => withdraw.mutate()}
          testID="withdraw-invite"
        />
      ) : (
        <Button
          label={t('invite.create')}
          busy={create.isPending}
          onPress={() => create.mutate()}
          testID="create-invite"
        />
      )}
    </Card>
  );
}

function AcceptCard({ onChanged }: Props) {
  const { t } = useTranslation('family');
  const backend = useBackend();
  const [code, setCode] = useState('');
  useLeaveGuard(code.trim() !== '');
  const accept = useMutation({
    async mutationFn() {
      const problem = acceptSchema.safeParse({ code }).error?.issues[0];
      if (problem) {
        throw new Error(fieldError(problem.message));
      }
      await acceptInvite(backend, code);
    },
    // Also after a failure, since a lost reply may hide a link that was made.
    onSettled: onChanged,
  });
  return (
    <Card style={styles.stack}>
      <Label role="heading" aria-level={2} variant="subheading">
        {t('accept.title')}
      </Label>
      <TextField
        label={t('accept.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={code}
        error={accept.error?.message}
        onChange={text => {
          setCode(text);
          accept.reset();
        }}
        onSubmitEditing={() => accept.isPending || accept.mutate()}
        testID="partner-code"
      />
      <Button
        variant="secondary"
        label={t('accept.link')}
        busy={accept.isPending}
        onPress={() => accept.mutate()}
        testID="accept-invite"
      />
    </Card>
  );
}

export function Unlinked(props: Props) {
  const { t } = useTranslation('family');
  return (
    <>
      <EmptyState
        icon="account-multiple-outline"
        tint="cyan"
        title={t('intro.title')}
        body={t('intro.body')}>
        <Notice
          tone="warning"
          text={t('intro.subtraction')}
          style={styles.warning}
        />
      </EmptyState>
      <InviteCard {...props} />
      <AcceptCard {...props} />
    </>
  );
}
