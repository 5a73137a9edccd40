import { timeZone } from '@pit/core/schemas/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Label } from '../../components/Label';
import { OptionRow } from '../../components/OptionRow';
import { TextField } from '../../components/TextField';
import { deviceTimeZone } from '../../i18n/locale';
import { styles } from './styles';

/** The spaces let a long name wrap between its parts. */
export const zoneLabel = (zone: string) =>
  zone.replace(/_/g, ' ').replace(/\//g, ' / ');

/** Hermes may not list its zones. There, a full name can still be typed. */
const knownZones = () =>
  (Intl as { supportedValuesOf?(key: string): string[] }).supportedValuesOf?.(
    'timeZone',
  ) ?? [];

interface Props {
  value: string;
  onChange(zone: string): void;
}

export function TimeZoneList({ value, onChange }: Props) {
  const { t } = useTranslation('settings');
  const [query, setQuery] = useState('');
  const [device] = useState(deviceTimeZone);
  const [zones] = useState(() => [
    ...new Set([value, device, 'UTC', ...knownZones()]),
  ]);
  const typed = query
    .trim()
    .replace(/ *\/ */g, '/')
    .replace(/ /g, '_');
  const matches = zones.filter(zone =>
    zone.toLowerCase().includes(typed.toLowerCase()),
  );
  const unlisted = matches.length === 0 && timeZone.safeParse(typed).success;

  return (
    <View style={styles.zones}>
      <TextField
        label={t('zones.search')}
        hint={t('zones.hint')}
        value={query}
        onChange={setQuery}
        autoCorrect={false}
        inputMode="search"
        testID="zone-search"
      />
      <FlatList
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        data={unlisted ? [typed] : matches}
        keyExtractor={zone => zone}
        renderItem={({ item: zone }) => (
          <OptionRow
            label={
              zone === device
                ? t('zones.device', { zone: zoneLabel(zone) })
                : zoneLabel(zone)
            }
            chosen={zone === value}
            onPress={() => onChange(zone)}
            testID={`zone-${zone}`}
          />
        )}
        ListEmptyComponent={
          <Label variant="small" tone="secondary">
            {t('zones.none')}
          </Label>
        }
      />
    </View>
  );
}
