import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { radius } from '../../styles/theme';
import { SectionTitle } from '../SectionTitle';
import { CardSlice } from './CardSlice';
import { styles } from './styles';

export interface Section<Row> {
  key: string;
  title: string;
  detail?: string;
  rows: readonly Row[];
}

type Item<Row> =
  { section: Section<Row> } | { row: Row; first: boolean; last: boolean };

interface Props<Row> {
  sections: readonly Section<Row>[];
  keyOf(row: Row): string;
  /** `divider` is true for every row of a card but the first. */
  renderRow(row: Row, divider: boolean): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  testID?: string;
}

const DRAWN_AHEAD = 300;
const NEW_ROWS_SHOW = { disabled: true };

/**
 * Titled cards of any length, of which only the rows in sight are drawn. It
 * slides under a `TabHeader`, and a pull refreshes.
 */
export function CardList<Row>({
  sections,
  keyOf,
  renderRow,
  header,
  footer,
  testID,
}: Props<Row>) {
  const { refreshing, refresh } = useRefresh();
  const items = useMemo(
    () =>
      sections.flatMap((section): Item<Row>[] => [
        { section },
        ...section.rows.map((row, index, { length }) => ({
          row,
          first: index === 0,
          last: index === length - 1,
        })),
      ]),
    [sections],
  );
  return (
    <View style={styles.list}>
      <FlashList
        testID={testID}
        data={items}
        getItemType={item => ('row' in item ? 'row' : 'title')}
        keyExtractor={item =>
          'row' in item ? keyOf(item.row) : item.section.key
        }
        renderItem={({ item }) =>
          'row' in item ? (
            <CardSlice first={item.first} last={item.last}>
              {renderRow(item.row, !item.first)}
            </CardSlice>
          ) : (
            <View style={styles.title}>
              <SectionTitle
                title={item.section.title}
                detail={item.section.detail}
              />
            </View>
          )
        }
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        drawDistance={DRAWN_AHEAD}
        maintainVisibleContentPosition={NEW_ROWS_SHOW}
        refreshing={refreshing}
        onRefresh={refresh}
        progressViewOffset={radius.header}
      />
    </View>
  );
}
