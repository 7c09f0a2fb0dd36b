import type { Bout } from '@combat/contract';
import {
  formatBoutClass,
  formatBoutResult,
  formatCount,
  formatMatchup,
  joinDetails,
} from '@combat/domain';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { useReveal } from '../../hooks/use-reveal';
import type { Masked } from '../../queries/spoilers';
import { Button, type ColorName, space, Text } from '../../ui';

/** "Flyweight title · 5 rounds", or the bout's state in place of its rounds. */
export function BoutCaption({ bout, isNext = false }: { bout: Bout; isNext?: boolean }): ReactNode {
  const { text, color } = getCaption(bout, isNext);
  if (text === '') return null;
  return (
    <Text variant="label" color={color} align="center">
      {text}
    </Text>
  );
}

export function BoutResultText({ bout }: { bout: Masked<Bout> }): ReactNode {
  if (bout.isHidden) return <RevealButton bout={bout} />;
  if (!bout.result) return null;
  return (
    <Text variant="caption" align="center">
      {formatBoutResult(bout.result, [bout.redFighter, bout.blueFighter])}
    </Text>
  );
}

function RevealButton({ bout }: { bout: Bout }): ReactNode {
  const reveal = useReveal();
  return (
    <Button
      variant="plain"
      shape="pill"
      icon={Eye}
      label="Reveal result"
      aria-label={`Reveal result: ${formatMatchup(bout.redFighter.name, bout.blueFighter?.name)}`}
      onPress={() => reveal(bout.id)}
      style={{ marginVertical: -space.sm }}
    />
  );
}

function getCaption(bout: Bout, isNext: boolean): { text: string; color: ColorName } {
  const boutClass = formatBoutClass(bout);
  if (bout.status === 'live')
    return { text: joinDetails('Fighting now', boutClass), color: 'accentText' };
  if (bout.status === 'cancelled')
    return { text: joinDetails('Cancelled', boutClass), color: 'danger' };
  return {
    text: isNext
      ? joinDetails('Up next', boutClass)
      : joinDetails(boutClass, bout.rounds !== null && formatCount(bout.rounds, 'round')),
    color: bout.isTitleBout ? 'gold' : 'textSecondary',
  };
}
