import { splits } from './interpretations';
import type { SearchContext } from './query';

interface TypedArea {
  areaName: string;
  /** The words before it. */
  name: string[];
}

/** The region or country with which the words end. Of a region and its country, the region. */
export async function findTypedArea(context: SearchContext, words: string[]): Promise<TypedArea | undefined> {
  // "jasper np" asks for a national park, not for Nepal.
  const candidates = splits(words).filter(({ area }) => area !== 'np');
  if (candidates.length === 0) return undefined;
  const [[index, isRegion, areaName] = []] = await context.query(
    `SELECT split.key, is_region, iif(is_region, region, country) ->> ?2 AS name
    FROM json_each(?1) AS split
    CROSS JOIN area_keys ON area_keys.key = split.value CROSS JOIN areas ON areas.id = area
    ORDER BY split.key LIMIT 1`,
    [JSON.stringify(candidates.map(({ area }) => area)), context.language],
  );
  const name = candidates[Number(index)]?.name;
  if (!name) return undefined;
  return (isRegion ? undefined : await findTypedArea(context, name)) ?? { areaName: String(areaName), name };
}
