import type { Currency } from '@pit/core/money/currencies';
import { isTradable } from '@pit/core/schemas/holding';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldGroup } from '../../components/FieldGroup';
import { FormPage } from '../../components/FormPage';
import { LoadingPage } from '../../components/LoadingPage';
import { TextField } from '../../components/TextField';
import type { StackParams } from '../../config/routes';
import { useAppSelector } from '../../store/hooks';
import { selectBaseCurrency } from '../../store/selectors/ledgerLists';
import { TypeField } from './ChoiceFields';
import { LimitNotice } from './LimitNotice';
import { OptionalFields } from './OptionalFields';
import { PriceField } from './PriceField';
import { SizeFields } from './SizeFields';
import { SymbolFields } from './SymbolFields';
import {
  useHoldingForm,
  type HoldingEditor,
  type HoldingFormParams,
} from './useHoldingForm';
import { retyped } from './values';

export function HoldingForm() {
  const { params = {} } = useRoute<RouteProp<StackParams, 'HoldingForm'>>();
  const base = useAppSelector(selectBaseCurrency);
  return base ? <OpenForm params={params} base={base} /> : <LoadingPage />;
}

function OpenForm(props: { params: HoldingFormParams; base: Currency }) {
  const { t } = useTranslation('holdings');
  const { id, focus } = props.params;
  const editor = useHoldingForm(props.params, props.base);
  const { form, stored } = editor;
  const priceOnly = focus === 'price' && isTradable(form.values.type);
  return (
    <FormPage
      form={form}
      testID="holding-form"
      title={focus && stored ? stored.name : t(id ? 'form.edit' : 'form.add')}>
      {focus && stored ? (
        <FieldGroup>
          {priceOnly ? (
            <PriceField {...editor} needsPrice />
          ) : (
            <SizeFields {...editor} alone />
          )}
        </FieldGroup>
      ) : (
        <AllFields {...editor} />
      )}
    </FormPage>
  );
}

function AllFields(editor: HoldingEditor) {
  const { t } = useTranslation('holdings');
  const { form, stored, lookup, currency, needsPrice } = editor;
  const { type, manualValue } = form.values;
  const pricedByHand = needsPrice || lookup.status === 'unreachable';
  const asksPrice = pricedByHand || (manualValue !== '' && !lookup.quote);
  const currencyField = (
    <CurrencyField {...form.field('currency')} value={currency} />
  );
  return (
    <>
      <FieldGroup>
        <TypeField
          testID="type"
          value={type}
          onChange={next => form.change(retyped(form.values, next))}
        />
      </FieldGroup>
      {isTradable(type) && !(stored && isTradable(stored.type)) && (
        <LimitNotice />
      )}
      <FieldGroup>
        {isTradable(type) ? (
          <SymbolFields {...editor} />
        ) : (
          <TextField
            {...form.field('name')}
            label={t('form.name')}
            placeholder={t(`form.nameExample.${type}`)}
            testID="name"
          />
        )}
        <SizeFields {...editor} />
        {asksPrice && isTradable(type) && <PriceField {...editor} />}
        {(asksPrice || !isTradable(type)) && currencyField}
      </FieldGroup>
      {type !== 'cash' && (
        <OptionalFields {...editor} priceAsked={asksPrice}>
          {isTradable(type) && !asksPrice && currencyField}
        </OptionalFields>
      )}
    </>
  );
}
