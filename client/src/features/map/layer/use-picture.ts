import { onlineManager, useQueries } from '@tanstack/react-query';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { type Frame, FRAME_HOURS } from '@windchill/core/layer/schema';
import { type Tile, tileAddress } from '@windchill/core/layer/tile';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { cornersOf } from './tiles-in-view';
import { useStore } from '../../../state/store-context';
import type { Picture, PictureFrame } from '../surface/contract';

/** A slider that passes over a frame does not load it. */
const REST_MS = 100;
/** The map draws a tile a little after the app has seen it arrive. */
const LINGER_MS = 600;
/** Any longer, and a bare map or the colours of another day would be read as the answer. */
const GREY_AFTER_MS = 1_000;
const NEXT_FRAME_MS = FRAME_HOURS * HOUR_MS;
const RETRY_EVERY_MS = 20_000;

interface PictureState {
  picture: Picture;
  loading: boolean;
  /** Some of the view has no colours. */
  incomplete: boolean;
  retry(): void;
}

/**
 * The app loads the tiles in view beside the map, to know which have come: Apple's map reports nothing of its
 * tiles, and MapLibre takes a 404 for an empty one.
 */
export function usePicture(wanted: Frame | undefined, inView: Tile[]): PictureState {
  const { ports } = useStore();
  const focused = useIsFocused();
  const [rested, setRested] = useState<Frame>();
  const [attempt, setAttempt] = useState(0);
  const [faultyId, setFaultyId] = useState<string>();
  const [beneath, setBeneath] = useState<PictureFrame & Frame>();
  const [overdue, setOverdue] = useState(false);

  if (wanted && !rested) setRested(wanted);
  const frame = wanted && rested && { ...rested, id: `layer-${attempt}-${rested.tiles}` };
  const tiles = frame?.tiles;
  const loads = useQueries({
    queries: (tiles ? inView.map((tile) => tileAddress(tiles, tile)) : []).map((url) => ({
      queryKey: ['layer-tile', url],
      queryFn: () => ports.layer.loadTile(url).then(() => true),
      enabled: focused,
      staleTime: Infinity,
      gcTime: 0,
      // Only `retry` may ask again, because the map must then ask again too.
      refetchOnWindowFocus: false,
    })),
    combine: (results) => ({
      pending: results.some(({ isPending }) => isPending),
      missing: results.map(({ isSuccess }) => !isSuccess),
      failed: results.map(({ isSuccess, errorUpdateCount }) => !isSuccess && errorUpdateCount > 0),
      refetches: results.filter(({ isError }) => isError).map(({ refetch }) => refetch),
    }),
  });
  const loading = loads.pending || tiles !== wanted?.tiles;
  const before = beneath && frame && beneath.id !== frame.id ? beneath : undefined;
  const hasStandIn =
    before && frame && Math.abs(Date.parse(before.time) - Date.parse(frame.time)) <= NEXT_FRAME_MS;
  const misleading = loads.pending && !hasStandIn;
  if (overdue && !loading) setOverdue(false);
  const greyed = overdue ? loads.missing : loads.failed;
  const incomplete = loads.failed.includes(true) || (frame !== undefined && frame.id === faultyId);

  const moveOn = useEffectEvent(() => {
    if (!loads.pending) setBeneath(frame);
    setRested(wanted);
  });
  useEffect(() => {
    const timer = focused ? setTimeout(() => moveOn(), REST_MS) : undefined;
    return () => clearTimeout(timer);
  }, [wanted?.tiles, focused]);

  useEffect(() => {
    if (!misleading) return;
    const timer = setTimeout(() => {
      setOverdue(true);
      setBeneath(undefined);
    }, GREY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [misleading]);

  const dropBeneath = useEffectEvent(() => setBeneath(frame));
  useEffect(() => {
    const timer = loads.pending ? undefined : setTimeout(() => dropBeneath(), LINGER_MS);
    return () => clearTimeout(timer);
  }, [frame?.id, loads.pending]);

  function retry(): void {
    for (const refetch of loads.refetches) void refetch();
    setAttempt((count) => count + 1);
  }

  const retryByItself = useEffectEvent(() => incomplete && retry());
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => retryByItself()), [navigation]);
  useEffect(() => {
    if (!incomplete || !focused) return;
    const timer = setInterval(() => retryByItself(), RETRY_EVERY_MS);
    const unsubscribe = onlineManager.subscribe((online) => online && retryByItself());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [incomplete, focused]);

  return {
    picture: {
      frames: frame ? [...(before ? [before] : []), frame] : [],
      gaps: inView.filter((_, index) => greyed[index]).map(cornersOf),
      onFault: (id) => id === frame?.id && setFaultyId(id),
    },
    loading,
    incomplete,
    retry,
  };
}
