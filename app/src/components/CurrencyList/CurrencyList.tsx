import { CURRENCIES, type Currency } from '@pit/core/money/currencies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Label } from '../Label';
import { OptionRow } from '../OptionRow';
import { TextField } from '../TextField';
import { styles } from './styles';

const COMMON: Currency[] = ['USD', 'EUR', 'GBP', 'CNY', 'HKD'];

interface Props {
  value: Currency | null;
  onChange(currency: Currency): void;
  /** Listed at the top; by default the one chosen at the start. */
  first?: Currency | null;
}

/** A searchable list that fills its parent's height and scrolls itself. */
export function CurrencyList({ value, onChange, first = value }: Props) {
  const { t } = useTranslation('forms');
  const [query, setQuery] = useState('');
  const [order] = useState(() => [
    ...new Set([...(first ? [first] : []), ...COMMON, ...CURRENCIES]),
  ]);
  const wanted = query.trim().toLowerCase();
  const matches = order
    .map(code => ({ code, label: t(`currency.names.${code}`) }))
    .filter(({ code, label }) =>
      `${code} ${label}`.toLowerCase().includes(wanted),
    );
  return (
    <View style={styles.list}>
      <TextField
        label={t('currency.search')}
        value={query}
        onChange={setQuery}
        autoCorrect={false}
        inputMode="search"
        testID="currency-search"
      />
      <ScrollView role="radiogroup" keyboardShouldPersistTaps="handled">
        {matches.map(({ code, label }) => (
          <OptionRow
            key={code}
            code={code}
            label={label}
            chosen={code === value}
            onPress={() => onChange(code)}
            testID={`currency-${code}`}
          />
        ))}
        {matches.length === 0 && (
          <Label variant="small" tone="secondary">
            {t('currency.none')}
          </Label>
        )}
      </ScrollView>
    </View>
  );
}
