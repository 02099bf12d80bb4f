import { z } from 'zod';

import { gateStateSchema, profileSchema, robotSchema } from '@/domain/records';

import { cloudStateSchema, settingsSchema, type DeviceData } from '../deviceData';
import {
  cloudVersionsSchema,
  deletionSchema,
  draftSchema,
  robotStickerSchema,
  storedSoundSchema,
  type ProfileData,
} from '../profileData';

// A row is JSON Lines, one record a line, so that corrupt JSON affects only its own record.
// docs/storage.md describes the format and how to change it.

export const FORMAT_VERSION = 1;

const versionSchema = z.object({ version: z.int() });

const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), record: profileSchema }),
  z.object({ type: z.literal('robot'), record: robotSchema }),
  z.object({ type: z.literal('deletion'), record: deletionSchema }),
  z.object({ type: z.literal('draft'), record: draftSchema }),
  z.object({ type: z.literal('sound'), record: storedSoundSchema }),
  z.object({ type: z.literal('sticker'), record: robotStickerSchema }),
  z.object({ type: z.literal('tombstone'), record: robotSchema }),
  z.object({ type: z.literal('cloudVersions'), record: cloudVersionsSchema }),
  z.object({ type: z.literal('gate'), record: gateStateSchema }),
  z.object({ type: z.literal('settings'), record: settingsSchema }),
  z.object({ type: z.literal('cloud'), record: cloudStateSchema }),
]);
export type Entry = z.infer<typeof entrySchema>;

type DecodedLine = { status: 'valid'; entry: Entry } | { status: 'invalid' | 'newerVersion' };

export type DecodedRow = {
  entries: Entry[];
  unreadableLines: string[];
  isNewerVersion: boolean;
};

function encodeLine({ type, record }: Entry): string {
  return JSON.stringify({ version: FORMAT_VERSION, type, record });
}

export function encodeProfileRow(data: ProfileData): string {
  return [
    encodeLine({ type: 'profile', record: data.profile }),
    ...data.robots.map((record) => encodeLine({ type: 'robot', record })),
    ...data.deletions.map((record) => encodeLine({ type: 'deletion', record })),
    ...data.drafts.map((record) => encodeLine({ type: 'draft', record })),
    ...data.sounds.map((record) => encodeLine({ type: 'sound', record })),
    ...data.stickers.map((record) => encodeLine({ type: 'sticker', record })),
    ...data.tombstones.map((record) => encodeLine({ type: 'tombstone', record })),
    encodeLine({ type: 'cloudVersions', record: data.cloudVersions }),
  ].join('\n');
}

export function encodeDeviceRow(device: DeviceData): string {
  return [
    encodeLine({ type: 'gate', record: device.gate }),
    encodeLine({ type: 'settings', record: device.settings }),
    encodeLine({ type: 'cloud', record: device.cloud }),
  ].join('\n');
}

function decodeLine(line: string): DecodedLine {
  try {
    const json: unknown = JSON.parse(line);
    if (versionSchema.parse(json).version > FORMAT_VERSION) {
      return { status: 'newerVersion' };
    }
    return { status: 'valid', entry: entrySchema.parse(json) };
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      return { status: 'invalid' };
    }
    throw error;
  }
}

export function decodeRow(value: string): DecodedRow {
  const entries: Entry[] = [];
  const unreadableLines: string[] = [];
  let hasNewerLine = false;
  for (const line of value.split('\n').filter((text) => text !== '')) {
    const decodedLine = decodeLine(line);
    if (decodedLine.status === 'valid') {
      entries.push(decodedLine.entry);
    } else {
      unreadableLines.push(line);
      hasNewerLine ||= decodedLine.status === 'newerVersion';
    }
  }
  // Every version writes whole rows, so a newer line among valid ones is only a corrupt line.
  return { entries, unreadableLines, isNewerVersion: hasNewerLine && entries.length === 0 };
}
