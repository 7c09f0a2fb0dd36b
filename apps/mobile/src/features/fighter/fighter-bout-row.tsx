import type { FighterBout } from '@combat/contract';
import {
  DISCIPLINE_LABELS,
  formatBoutClass,
  formatResultMethod,
  joinDetails,
} from '@combat/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/avatar';
import { OUTCOME_MARK_SIZE, OutcomeMark } from '../../components/outcome-mark';
import { formatEventDate } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useOpenVideo } from '../../hooks/use-open-video';
import { useIsOnline } from '../../queries/online-status';
import type { Masked } from '../../queries/spoilers';
import {
  Badge,
  cardStyle,
  Column,
  FittedText,
  IconButton,
  Row,
  space,
  Text,
  Touchable,
  useIsStacked,
} from '../../ui';

interface FighterBoutRowProps {
  /** The fighter from whose side the outcome is shown. */
  fighterId: string;
  bout: Masked<FighterBout>;
}

/** Opens the bout's event. A bout with a video also has a button that plays it. */
export function FighterBoutRow({ fighterId, bout }: FighterBoutRowProps): ReactNode {
  const formatter = useDateFormatter();
  const openVideo = useOpenVideo();
  const isOnline = useIsOnline();
  const isStacked = useIsStacked();
  const { opponent, result, video } = bout;
  const opponentName = opponent?.name ?? 'Opponent to be announced';
  const summary = joinDetails(
    bout.discipline !== 'mma' && DISCIPLINE_LABELS[bout.discipline],
    result ? formatResultMethod(result) : !bout.isTitleBout && bout.weightClass,
    bout.isHidden && 'Open to reveal',
  );
  return (
    <Row style={styles.card}>
      <Touchable
        href={`/events/${bout.eventId}`}
        style={[styles.link, isStacked && styles.stackedLink]}
      >
        {bout.status === 'completed' ? (
          <OutcomeMark bout={bout} fighterId={fighterId} />
        ) : (
          <Avatar photoUrl={opponent?.photoUrl} size={OUTCOME_MARK_SIZE} />
        )}
        <Column grow={!isStacked} style={isStacked && styles.stackedText}>
          {bout.isTitleBout && (
            <Text variant="label" color="gold">
              {formatBoutClass(bout)}
            </Text>
          )}
          <FittedText variant="name">{opponentName}</FittedText>
          {summary !== '' && <Text variant="caption">{summary}</Text>}
          <Text variant="caption" color="textSecondary">
            {joinDetails(formatEventDate(bout, formatter), bout.eventName)}
          </Text>
        </Column>
        {bout.status === 'live' && <Badge label="Live" tone="live" />}
      </Touchable>
      {video && (
        <IconButton
          icon={Play}
          label={`Watch the fight against ${opponentName}`}
          disabled={!isOnline}
          onPress={() => openVideo(video)}
          style={styles.playButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, padding: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  stackedLink: { flexWrap: 'wrap' },
  stackedText: { width: '100%' },
  playButton: { marginRight: space.xs },
});
