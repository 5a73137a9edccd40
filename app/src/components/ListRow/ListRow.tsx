import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tint } from '../../styles/theme';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Label, useTextScale, type Tone } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props {
  title: string;
  titleTone?: Tone;
  /** A small grey chip after the title. */
  tag?: string;
  detail?: string;
  detailTone?: Tone;
  /** In a disc with `tint`; without it, bare. */
  icon?: IconName;
  tint?: Tint;
  value?: string;
  /** `secondary` makes it a setting's plain value instead of a bold amount. */
  valueTone?: Tone;
  valueDetail?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  /** A rule above, for every row of a card but the first. */
  divider?: boolean;
  onPress?(): void;
  testID?: string;
}

export function ListRow({
  title,
  titleTone = 'ink',
  tag,
  detail,
  detailTone = 'secondary',
  icon,
  tint,
  value,
  valueTone,
  valueDetail,
  trailing,
  chevron,
  divider,
  onPress,
  testID,
}: Props) {
  const Row = onPress ? Tappable : View;
  // Large text gets the icon's room, and as many lines as it needs.
  const large = useTextScale() > 1.5;
  return (
    <Row testID={testID} {...(onPress && { onPress })} style={styles.row}>
      {divider && <View style={styles.divider} />}
      {icon &&
        !large &&
        (tint ? (
          <IconBadge icon={icon} tint={tint} />
        ) : (
          <Icon name={icon} color={colors[titleTone]} />
        ))}
      <View style={styles.texts}>
        <View style={[styles.main, large && styles.wideMain]}>
          <View style={styles.titleLine}>
            <Label
              weight="medium"
              tone={titleTone}
              numberOfLines={large ? undefined : 2}
              style={styles.title}>
              {title}
            </Label>
            {tag ? <Chip label={tag} /> : null}
          </View>
          {detail ? (
            <Label variant="caption" tone={detailTone}>
              {detail}
            </Label>
          ) : null}
        </View>
        {value ? (
          <View style={styles.values}>
            <Label
              weight={valueTone === 'secondary' ? 'regular' : 'bold'}
              tone={valueTone}
              align="right"
              style={styles.title}>
              {value}
            </Label>
            {valueDetail ? (
              <Label variant="caption" tone="secondary" align="right">
                {valueDetail}
              </Label>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" color={colors.secondary} />}
    </Row>
  );
}
