import { sortBy } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '../session/CallSession';
import { PersonTile, type TileProps } from './PersonTile';
import { ScreenTile } from './ScreenTile';
import { computeSelfViewFrames, computeTileFrames, type Size } from './tileLayout';

// The scroll offset is tracked in steps, so that scrolling causes few renders.
const SCROLL_STEP = 60;

type TileGridProps = { session: CallSession; onExpandScreen: (participantId: string) => void };

export function TileGrid({ session, onExpandScreen }: TileGridProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [scrollOffset, setScrollOffset] = useState(0);
  const call = useStore(session.store, (state) => state.call);
  const ownId = useStore(session.store, (state) => state.participantId);
  const activeSources = useStore(session.store, (state) => state.activeSources);

  // The own tile comes last, and follows the controls without waiting for the server.
  const people = sortBy(call.participants, [({ id }) => id === ownId]).map((participant) =>
    participant.id === ownId ? { ...participant, activeSources } : participant,
  );
  const sharers = people.filter((person) => person.activeSources.includes('screen'));
  const hasSelfView = call.scope.kind === 'dm' && sharers.length === 0 && people.length === 2;
  const frames = hasSelfView
    ? computeSelfViewFrames(viewport)
    : computeTileFrames(viewport, { screenCount: sharers.length, personCount: people.length });

  const tiles = [...sharers, ...people].map((participant, index) => {
    const frame = frames[index];
    if (!frame || viewport.width === 0) return null;
    const isOwn = participant.id === ownId;
    const isOnScreen =
      frame.top + frame.height > scrollOffset &&
      frame.top < scrollOffset + SCROLL_STEP + viewport.height;
    const props: TileProps = { session, participant, frame, isOwn, isOnScreen };
    return index < sharers.length ? (
      <ScreenTile
        key={`screen-${participant.id}`}
        {...props}
        onExpand={() => onExpandScreen(participant.id)}
      />
    ) : (
      <PersonTile key={participant.id} {...props} isOverlay={hasSelfView && isOwn} />
    );
  });

  const contentHeight = Math.max(0, ...frames.map(({ top, height }) => top + height));
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScrollOffset(Math.floor(contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
      }
      style={styles.grid}
      contentContainerStyle={{ height: contentHeight }}
    >
      {tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: 10 },
});
