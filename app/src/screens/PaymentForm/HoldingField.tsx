import type { PaymentKind } from '@pit/core/schemas/payment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PickerBox } from '../../components/Field';
import { Label } from '../../components/Label';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { FieldProps } from '../../hooks/useForm';
import { useAppSelector } from '../../store/hooks';
import { selectPortfolio } from '../../store/selectors/portfolio';
import { styles } from './styles';
import { USUAL_KIND } from './values';

const LISTED = 60;

interface Props extends FieldProps<string | null> {
  kind: PaymentKind;
}

/** The holding that a Payment comes from. Those that pay its kind lead. */
export function HoldingField({ value, onChange, error, kind }: Props) {
  const { t } = useTranslation('income');
  const { holdings } = useAppSelector(selectPortfolio);
  const [query, setQuery] = useState<string | null>(null);
  const close = () => setQuery(null);

  const wanted = query?.trim().toLowerCase();
  const matches =
    wanted === undefined
      ? []
      : holdings.filter(
          ({ name, symbol, deletedAt }) =>
            !deletedAt &&
            `${name} ${symbol ?? ''}`.toLowerCase().includes(wanted),
        );
  const listed = [
    ...matches.filter(({ type }) => USUAL_KIND[type] === kind),
    ...matches.filter(({ type }) => USUAL_KIND[type] !== kind),
  ].slice(0, LISTED);

  return (
    <>
      <PickerBox
        optional
        label={t('form.holding')}
        error={error}
        text={holdings.find(({ id }) => id === value)?.name ?? ''}
        onOpen={() => setQuery('')}
        onClear={() => onChange(null)}
        testID="holding"
      />
      <Sheet
        tall
        title={t('form.holding')}
        visible={query !== null}
        onClose={close}>
        <TextField
          label={t('form.holdingSearch')}
          value={query ?? ''}
          onChange={setQuery}
          inputMode="search"
          autoCorrect={false}
        />
        <ScrollView
          role="radiogroup"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.options}>
          {listed.map(({ id, name }) => (
            <OptionRow
              key={id}
              label={name}
              chosen={id === value}
              onPress={() => {
                close();
                onChange(id);
              }}
            />
          ))}
          {(matches.length === 0 || matches.length > LISTED) && (
            <Label variant="small" tone="secondary">
              {t(matches.length ? 'form.moreHoldings' : 'form.noHolding')}
            </Label>
          )}
        </ScrollView>
      </Sheet>
    </>
  );
}
