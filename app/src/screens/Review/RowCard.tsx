import { isTradable, type HoldingFields } from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { ChoiceField } from '../../components/ChoiceField';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  NO_VALUE,
} from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectMarket } from '../../store/selectors/portfolio';
import { RowEditor } from './RowEditor';
import { styles } from './styles';
import type { ReviewItem } from './useReview';

const CHOICES = ['update', 'add', 'skip'] as const;

type Sized = Partial<HoldingFields> & Pick<HoldingFields, 'type'>;

/** What is typed may be no number yet. */
const figure = (text?: string | null) =>
  text && /^\d+(\.\d+)?$/.test(text) ? text : null;

function sizeOf({ type, quantity, manualValue, currency }: Sized): string {
  if (isTradable(type) || !currency) {
    return formatQuantity(figure(isTradable(type) ? quantity : manualValue));
  }
  return formatMoney(figure(manualValue), currency);
}

export function RowCard(item: ReviewItem) {
  const { t } = useTranslation(['capture', 'common', 'holdings']);
  const { quotedMarkets } = useAppSelector(selectMarket);
  const { row, match, choice, outcome, problems, open } = item;
  const { type, symbol, market, currency } = row;
  const ticked = choice !== 'skip';
  const name = row.name || NO_VALUE;
  const price = isTradable(type) && figure(row.manualValue);
  const details = [
    symbol !== name && symbol,
    t(`common:holdingType.${type}`),
    symbol && market && market !== 'CRYPTO' && t(`holdings:markets.${market}`),
    price &&
      currency &&
      t('review.each', { price: formatPrice(price, currency) }),
    figure(row.rate) && formatPercent(figure(row.rate), { exact: true }),
  ];
  const listed = (fields: string[]) =>
    fields
      .map(field =>
        field === 'manualValue' && isTradable(type) ? 'price' : field,
      )
      .map(field => t(`review.fields.${field}`, field))
      .join(', ');
  const unpriced =
    outcome === 'add' && market && !price && !quotedMarkets.includes(market);

  return (
    <Card testID="review-row" style={styles.card}>
      <View style={styles.summary}>
        <Checkbox
          bare
          label={t('review.include', { name })}
          value={ticked}
          onChange={tick => item.choose(tick ? 'update' : 'skip')}
          testID="include"
        />
        <View style={styles.texts}>
          <View style={styles.headline}>
            <Label
              weight="semiBold"
              tone={ticked ? 'ink' : 'secondary'}
              style={styles.name}>
              {name}
            </Label>
            <Label weight="bold" tone={ticked ? 'ink' : 'secondary'}>
              {sizeOf(row)}
            </Label>
          </View>
          <Label variant="caption" tone="secondary">
            {details.filter(Boolean).join(' · ')}
          </Label>
        </View>
        <IconButton
          variant="plain"
          icon={open ? 'chevron-up' : 'pencil-outline'}
          label={t(open ? 'review.close' : 'review.edit', { name })}
          onPress={item.toggle}
          testID="edit-row"
        />
      </View>
      {ticked && !open && outcome === 'incomplete' && (
        <Notice
          tone="danger"
          text={t('review.fillIn', { fields: listed(Object.keys(problems)) })}
        />
      )}
      {ticked && outcome !== 'incomplete' && row.doubts.length > 0 && (
        <Notice
          tone="warning"
          testID="doubts"
          text={t('review.check', { fields: listed(row.doubts) })}
        />
      )}
      {unpriced && !open && (
        <Label variant="caption" tone="secondary">
          {t('review.unpriced')}
        </Label>
      )}
      {match && match.id !== row.id && (
        <ChoiceField
          label={t('review.held', { size: sizeOf(match) })}
          hint={outcome === 'unchanged' ? t('review.unchanged') : undefined}
          value={choice}
          onChange={item.choose}
          options={CHOICES.map(value => ({
            value,
            label: t(`review.choices.${value}`),
          }))}
          testID="choice"
        />
      )}
      {open && <RowEditor {...item} />}
    </Card>
  );
}
