import type { SearchHit } from '@pit/core/schemas/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Shimmer } from '../../components/Shimmer';
import { TextField } from '../../components/TextField';
import { useSymbolSearch } from '../../hooks/useSymbolSearch';
import { holdingLooks } from '../../styles/kinds';
import { styles } from './styles';

const SHOWN_HITS = 8;

interface Props {
  text: string;
  onChange(text: string): void;
  /** Save was tapped with nothing chosen. */
  missing: boolean;
  onChoose(hit: SearchHit): void;
  onByHand(): void;
}

export function SymbolSearch({
  text,
  onChange,
  missing,
  onChoose,
  onByHand,
}: Props) {
  const { t } = useTranslation('holdings');

  const { status, results } = useSymbolSearch(text);
  const fruitless =
    status !== 'idle' && status !== 'searching' && results.length === 0;
  const advice = fruitless ? t(`form.search.${status}`) : undefined;
  return (
    <View style={styles.search}>
      <TextField
        label={t('form.search.label')}
        placeholder={t('form.search.example')}
        value={text}
        onChange={onChange}
        hint={advice}
        error={missing ? (advice ?? t('form.search.missing')) : undefined}
        maxLength={80}
        inputMode="search"
        autoComplete="off"
        autoCorrect={false}
        testID="symbol-search"
      />
      {status === 'searching' && <Shimmer height={44} />}
      {results.length > 0 && (
        <View style={styles.hits}>
          {results.slice(0, SHOWN_HITS).map((hit, index) => (
            <ListRow
              key={`${hit.market}:${hit.symbol}`}
              {...holdingLooks[hit.type]}
              title={hit.name}
              detail={`${hit.symbol} · ${t(`markets.${hit.market}`)}`}
              tag={hit.currency ?? undefined}
              divider={index > 0}
              onPress={() => onChoose(hit)}
              testID="symbol-hit"
            />
          ))}
        </View>
      )}
      <Button
        small
        variant="quiet"
        icon="keyboard-outline"
        label={t('form.search.byHand')}
        onPress={onByHand}
        style={styles.byHand}
        testID="symbol-by-hand"
      />
    </View>
  );
}
