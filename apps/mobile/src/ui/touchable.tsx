import { type Href, Link } from 'expo-router';
import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes it a link to a route, which on the web is a real anchor. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, and dims while it is pressed or disabled. */
export function Touchable({ href, style, ...props }: TouchableProps): ReactNode {
  if (href === undefined || props.disabled)
    return <DimmingPressable role="button" {...props} baseStyle={style} />;
  return (
    <Link href={href} asChild push>
      <DimmingPressable {...props} baseStyle={style} />
    </Link>
  );
}

/** `Link` merges its child's `style` as an object, so the style arrives under another name. */
function DimmingPressable({
  baseStyle,
  ...props
}: PressableProps & { baseStyle: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      {...props}
      {...getSpaceKeyProps(props)}
      style={({ pressed }) => [
        props.disabled && { opacity: 0.45 },
        baseStyle,
        pressed && { opacity: 0.7 },
      ]}
    />
  );
}

/** react-native-web presses only a button on Space; ARIA expects it of these roles too. */
function getSpaceKeyProps({ role = 'button' }: PressableProps): object {
  if (Platform.OS !== 'web' || !['checkbox', 'radio', 'switch', 'tab'].includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
