import {
  changesNothing,
  freeLimitOf,
  type PreviewRow,
  type RestorePreview,
} from '@pit/core/export/preview';
import { LIMITS } from '@pit/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardList/CardSlice';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RestorePurchase } from '../../components/RestorePurchase';
import { SectionTitle } from '../../components/SectionTitle';
import { TransferProgress } from '../../components/TransferProgress';
import { useAppSelector } from '../../store/hooks';
import { selectTier } from '../../store/selectors/session';
import { FileSummary } from './FileSummary';
import { styles } from './styles';
import type { Progress } from './useRestore';

interface Props {
  fileName: string;
  preview: RestorePreview;
  progress: Progress | null;
  failure: string | null;
  onChoose(): void;
  onRestore(leftOut: string[]): void;
}

export function PreviewPage(props: Props) {
  const { fileName, preview, progress, failure } = props;
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const tier = useAppSelector(selectTier);
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const rows = preview.holdings;
  const { count, over } = freeLimitOf(preview, tier, leftOut);
  const nothingNew = changesNothing(preview);

  const tick = (id: string, ticked: boolean) =>
    setLeftOut(
      new Set(
        ticked ? [...leftOut].filter(out => out !== id) : [...leftOut, id],
      ),
    );
  const untickTradables = () =>
    setLeftOut(
      new Set([
        ...leftOut,
        ...rows.filter(row => row.slots > 0).map(row => row.id),
      ]),
    );
  const detailOf = ({ type, symbol, effect }: PreviewRow) =>
    [t(`common:holdingType.${type}`), symbol, t(`restore.effect.${effect}`)]
      .filter(Boolean)
      .join(' · ');

  // It stays while the user unticks, so that the list below does not jump.
  const ways = freeLimitOf(preview, tier).over > 0 && (
    <View style={styles.ways}>
      <Button
        label={t('plan.upgrade')}
        onPress={() => navigation.navigate('Paywall', { reason: 'limit' })}
        style={styles.way}
      />
      <RestorePurchase style={styles.way} />
      <Button
        variant="quiet"
        style={styles.way}
        label={t('restore.untickAll')}
        onPress={untickTradables}
        testID="untick-tradables"
      />
    </View>
  );

  const footer = progress ? (
    <TransferProgress {...progress} />
  ) : (
    <>
      {failure && (
        <Notice tone="danger" text={failure} testID="restore-failure" />
      )}
      {nothingNew && <Notice tone="success" text={t('restore.nothingNew')} />}
      {over > 0 && (
        <Notice
          tone="warning"
          text={t('restore.overLimit', {
            total: count,
            limit: LIMITS.freeTradables,
            over,
          })}
          testID="over-limit"
        />
      )}
      {nothingNew ? (
        <Button
          variant="secondary"
          label={t('restore.chooseAnother')}
          onPress={props.onChoose}
        />
      ) : (
        <Button
          label={t('restore.confirm')}
          disabled={over > 0}
          onPress={() => props.onRestore([...leftOut])}
          testID="confirm-restore"
        />
      )}
    </>
  );

  return (
    <Page title={t('restore.title')} scroll={false} footer={footer}>
      <FlatList
        data={rows}
        extraData={[leftOut, progress === null]}
        keyExtractor={row => row.id}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.summary}
        ListHeaderComponent={
          <>
            <FileSummary fileName={fileName} preview={preview} />
            {ways}
            {rows.length > 0 && (
              <SectionTitle
                small
                title={t('restore.holdings')}
                detail={t('restore.ticked', {
                  ticked: rows.length - leftOut.size,
                  all: rows.length,
                })}
              />
            )}
          </>
        }
        renderItem={({ item: row, index }) => (
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            <View style={styles.holding}>
              <Checkbox
                label={row.name}
                detail={detailOf(row)}
                value={!leftOut.has(row.id)}
                disabled={progress !== null}
                onChange={ticked => tick(row.id, ticked)}
                testID="restore-holding"
              />
            </View>
          </CardSlice>
        )}
      />
    </Page>
  );
}
