import type { Gap } from '@pit/core/numbers/gaps';
import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSlice } from '../../components/CardList/CardSlice';
import { CaveatList } from '../../components/CaveatList';
import { Label } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useOpen } from '../../hooks/useOpen';
import { useRefresh } from '../../hooks/useRefresh';
import { wordGaps } from '../../i18n/wordGap';
import { space } from '../../styles/theme';
import { styles } from './styles';

type Row = ComponentProps<typeof ListRow>;

export interface Section {
  title?: string;
  detail?: string;
  /** Each is worded only when it scrolls into view. */
  rows: (() => Row)[];
}

interface Props {
  title: string;
  summary: ReactNode;
  gaps: readonly Gap[];
  sections: readonly Section[];
  /** Shown below the summary when there is nothing to list. */
  empty?: ReactNode;
  footnote?: string;
}

type Item = { section: Section; at: number | 'title' };

function Line({ section: { title, detail, rows }, at }: Item) {
  if (at === 'title') {
    return title ? (
      <View style={styles.title}>
        <SectionTitle title={title} detail={detail} />
      </View>
    ) : null;
  }
  const row = rows[at]?.();
  return (
    <CardSlice first={at === 0} last={at === rows.length - 1}>
      {row && <ListRow divider={at > 0} {...row} />}
    </CardSlice>
  );
}

/** A number, why it may not be right, and the lines that add up to it. */
export function BreakdownPage({
  title,
  summary,
  gaps,
  sections,
  empty,
  footnote,
}: Props) {
  const { bottom } = useSafeAreaInsets();
  const open = useOpen();
  const { refresh } = useRefresh();
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section): Item[] => [
      { section, at: 'title' },
      ...section.rows.map((_, at) => ({ section, at })),
    ]);
  return (
    <Page gradient scroll={false} title={title}>
      <FlashList
        data={items}
        renderItem={({ item }) => <Line {...item} />}
        getItemType={({ at }) => typeof at}
        maintainVisibleContentPosition={{ disabled: true }}

        ListHeaderComponent={
          <View style={styles.top}>
            {summary}
            <CaveatList
              caveats={wordGaps(gaps)}
              onOpen={open}
              onRefresh={refresh}
            />
            {items.length === 0 && empty}
          </View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: bottom + space.xl }}>
            {footnote ? (
              <Label
                variant="caption"
                tone="secondary"
                align="center"
                style={styles.footnote}>
                {footnote}
              </Label>
            ) : null}
          </View>
        }
      />
    </Page>
  );
}
