import type {ReactElement} from 'react';
import {twMerge} from 'tailwind-merge';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {LiveRegion} from '@/components/blocks/LiveRegion/LiveRegion';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {TONES, type Tone} from '@/theme/tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  highlight: 'star-four-points',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. It excludes `action`. */
  onPress?: () => void;
  action?: {label: string; onPress: () => void};
  /** For the outcome of an action: VoiceOver reads it out. The default for the danger tone. */
  isAnnounced?: boolean;
  className?: string;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  onPress,
  action,
  isAnnounced = tone === 'danger',
  className,
}: BannerProps): ReactElement {
  const {background, color} = TONES[tone];
  const surface = twMerge(
    'min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5',
    background,
    className,
  );
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} className="flex-1 py-3">
        {message}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} pressedScale={0.985} className={surface}>
        {content}
        <Icon name="chevron-right" size={20} color={color} />
      </Touchable>
    );
  }
  return (
    <LiveRegion
      role={tone === 'danger' ? 'alert' : 'status'}
      announcement={isAnnounced ? message : undefined}
      className={surface}
    >
      {content}
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-end justify-center"
        >
          <Text variant="label" color={color} className="text-right font-extrabold underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </LiveRegion>
  );
}
