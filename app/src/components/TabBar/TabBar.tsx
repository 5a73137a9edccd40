import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Destination } from '../../config/destination';
import type { TabParams } from '../../config/routes';
import type { HomeWords } from '../../i18n/homeWords';
import { colors, space } from '../../styles/theme';
import { Gradient } from '../Gradient';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

type Tab = keyof TabParams;

const ICONS: Record<Tab, [idle: IconName, chosen: IconName]> = {
  Home: ['home-variant-outline', 'home-variant'],
  Holdings: ['briefcase-variant-outline', 'briefcase-variant'],
  Income: ['cash-multiple', 'cash-multiple'],
  Plan: ['flag-variant-outline', 'flag-variant'],
};

interface Props {
  current: Tab;
  labels: HomeWords['tabs'];
  onOpen(destination: Destination): void;
}

interface ButtonProps extends Pick<Props, 'onOpen'> {
  label: string;
}

const TabButton = memo(
  ({
    tab,
    chosen,
    label,
    onOpen,
  }: ButtonProps & { tab: Tab; chosen: boolean }) => {
    const tone = chosen ? 'ink' : 'secondary';
    return (
      <Tappable
        role="tab"
        aria-selected={chosen}
        testID={`tab-${tab}`}
        onPress={() => onOpen({ tab })}
        style={styles.slot}>
        <Icon
          name={ICONS[tab][chosen ? 1 : 0]}
          size={24}
          color={colors[tone]}
        />
        <Label
          variant="caption"
          weight={chosen ? 'bold' : 'medium'}
          tone={tone}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}>
          {label}
        </Label>
      </Tappable>
    );
  },
);

const AssistantButton = memo(({ label, onOpen }: ButtonProps) => (
  <Tappable
    role="tab"
    aria-selected={false}
    aria-label={label}
    testID="tab-Assistant"
    onPress={() => onOpen({ screen: 'Assistant' })}
    style={styles.slot}>
    <Gradient kind="button" style={styles.disc}>
      <Icon name="creation" size={26} />
    </Gradient>
  </Tappable>
));

export function TabBar({ current, labels, onOpen }: Props) {
  const { bottom } = useSafeAreaInsets();
  const tabFor = (tab: Tab) => (
    <TabButton
      tab={tab}
      chosen={tab === current}
      label={labels[tab]}
      onOpen={onOpen}
    />
  );
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.sm) }]}>
      {tabFor('Home')}
      {tabFor('Holdings')}
      <AssistantButton label={labels.Assistant} onOpen={onOpen} />
      {tabFor('Income')}
      {tabFor('Plan')}
    </View>
  );
}
