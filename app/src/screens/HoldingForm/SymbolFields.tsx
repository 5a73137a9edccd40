import type { SearchHit } from '@pit/core/schemas/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Label, useTextScale } from '../../components/Label';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../store/hooks';
import { selectMarket } from '../../store/selectors/portfolio';
import { selectOffline } from '../../store/selectors/session';
import { holdingLooks } from '../../styles/kinds';
import { MarketField } from './ChoiceFields';
import { LookupNotice } from './LookupNotice';
import { styles } from './styles';
import { SymbolSearch } from './SymbolSearch';
import type { HoldingEditor } from './useHoldingForm';
import { withoutHit } from './values';

/** With less room than this for the name, Change drops below it. */
const NAME_WIDTH = 100;

/** The instrument: found by search, or typed where no search can answer. */
export function SymbolFields({ form, lookup, stored }: HoldingEditor) {
  const { t } = useTranslation('holdings');
  const { type, market, search, symbol, name } = form.values;
  const scale = useTextScale();
  const offline = useAppSelector(selectOffline);
  const { quotedMarkets } = useAppSelector(selectMarket);
  const entry = quotedMarkets.length > 0 && !offline ? 'search' : 'byHand';
  const [step, setStep] = useState<'search' | 'byHand' | 'chosen'>(
    symbol ? 'chosen' : entry,
  );

  function choose(hit: SearchHit) {
    form.change({
      ...hit,
      ...(stored ? { currency: stored.currency } : { hit }),
    });
    setStep('chosen');
  }

  function change() {
    if (!stored) {
      form.change(withoutHit(form.values));
    }
    setStep(stored ? 'byHand' : entry);
  }

  if (step === 'search' || (step === 'chosen' && !symbol)) {
    return (
      <SymbolSearch
        text={search}
        onChange={form.field('search').onChange}
        missing={Boolean(form.field('symbol').error)}
        onChoose={choose}
        onByHand={() => {
          form.change({ symbol: search.trim(), search: '' });
          setStep('byHand');
        }}
      />
    );
  }
  return (
    <>
      {step === 'chosen' && !form.field('symbol').error ? (
        <View style={styles.chosen} testID="chosen-symbol">
          <IconBadge {...holdingLooks[type]} />
          <View style={[styles.grow, { flexBasis: NAME_WIDTH * scale }]}>
            <Label weight="semiBold">{name || symbol}</Label>
            <Label variant="caption" tone="secondary">
              {symbol} · {t(`markets.${market}`)}
            </Label>
          </View>
          <Button
            small
            variant="quiet"
            label={t('form.change')}
            onPress={change}
          />
        </View>
      ) : (
        <>
          <MarketField {...form.field('market')} type={type} testID="market" />
          <TextField
            {...form.field('symbol')}
            onChange={typed => {
              setStep('byHand');
              form.change({ symbol: typed });
            }}
            label={t('form.symbol')}
            hint={t(`form.symbolHint.${market}`)}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            testID="symbol"
          />
        </>
      )}
      <LookupNotice {...lookup} />
    </>
  );
}
