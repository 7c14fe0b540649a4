/** Stores an item list as tuples, which take under half the space of the API's objects. */
import type { Category, Item } from '../api';

/** The id that both of a photo's URLs contain, or the URLs themselves. */
type PackedPhoto = string | null | [photoUrl: string | null, thumbnailUrl: string | null];

type PackedItem = [
  id: string,
  productId: string,
  outletIndex: number,
  name: string,
  category: Category,
  unit: string,
  barcode: string | null,
  packSize: number | null,
  photo: PackedPhoto,
  quantity: number,
  lowThreshold: number,
  archived: 0 | 1,
  lastCountedAtMs: number | null,
  updatedAtMs: number,
];

export interface PackedItems {
  outletIds: string[];
  rows: PackedItem[];
}

const PHOTO_URL_PREFIX = '/photos/';
const PHOTO_URL_SUFFIX = '.jpg';

export function isItemList(data: unknown): data is Item[] {
  const firstRow: unknown = Array.isArray(data) ? data[0] : undefined;
  return (
    typeof firstRow === 'object' &&
    firstRow !== null &&
    'productId' in firstRow &&
    'lastCountedAt' in firstRow
  );
}

/** Times keep their milliseconds and lose their microseconds. */
export function packItems(items: Item[]): PackedItems {
  const outletIds = [...new Set(items.map((item) => item.outletId))];
  const rows = items.map((item): PackedItem => [
    item.id,
    item.productId,
    outletIds.indexOf(item.outletId),
    item.name,
    item.category,
    item.unit,
    item.barcode,
    item.packSize,
    packPhoto(item),
    item.quantity,
    item.lowThreshold,
    item.archived ? 1 : 0,
    item.lastCountedAt === null ? null : Date.parse(item.lastCountedAt),
    Date.parse(item.updatedAt),
  ]);
  return { outletIds, rows };
}

export function unpackItems({ outletIds, rows }: PackedItems): Item[] {
  return rows.map(([id, productId, outletIndex, name, category, unit, ...rest]) => {
    const [barcode, packSize, photo, quantity, lowThreshold, archived, countedMs, updatedMs] = rest;
    const [photoUrl, thumbnailUrl] = unpackPhoto(photo);
    return {
      id,
      productId,
      outletId: outletIds[outletIndex] ?? '',
      name,
      category,
      unit,
      barcode,
      packSize,
      photoUrl,
      thumbnailUrl,
      quantity,
      lowThreshold,
      archived: archived === 1,
      lastCountedAt: countedMs === null ? null : new Date(countedMs).toISOString(),
      updatedAt: new Date(updatedMs).toISOString(),
    };
  });
}

function packPhoto({ photoUrl, thumbnailUrl }: Item): PackedPhoto {
  const photoId = photoUrl?.slice(PHOTO_URL_PREFIX.length, -PHOTO_URL_SUFFIX.length) ?? null;
  const [rebuiltPhotoUrl, rebuiltThumbnailUrl] = unpackPhoto(photoId);
  const isRebuilt = rebuiltPhotoUrl === photoUrl && rebuiltThumbnailUrl === thumbnailUrl;
  return isRebuilt ? photoId : [photoUrl, thumbnailUrl];
}

function unpackPhoto(photo: PackedPhoto): [string | null, string | null] {
  if (photo === null) return [null, null];
  if (Array.isArray(photo)) return photo;
  const fileName = photo + PHOTO_URL_SUFFIX;
  return [PHOTO_URL_PREFIX + fileName, `/thumbnails/${fileName}`];
}
