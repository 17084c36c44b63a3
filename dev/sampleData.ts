import {addDays} from 'date-fns/addDays';
import {addSeconds} from 'date-fns/addSeconds';
import {set} from 'date-fns/set';
import {startOfDay} from 'date-fns/startOfDay';
import type {CollectionValues} from '../src/lib/store/collections';
import {getDayKey} from '../src/lib/time/dayKey';
import type {CheckIn} from '../src/types/checkIn';
import type {Draft} from '../src/types/draft';
import type {Profile} from '../src/types/profile';
import {
  buildCheckIn,
  buildDraft,
  buildPlatform,
  buildProfile,
  buildRoutine,
  buildSession,
  buildSettings,
  buildUsageDay,
} from '../test/builders';

const PLATFORMS = [
  buildPlatform({id: 'youtube', order: 0}),
  buildPlatform({id: 'instagram', order: 1, defaultSessionMin: 5}),
  buildPlatform({id: 'reddit', order: 2}),
  buildPlatform({
    id: 'tiktok',
    order: 3,
    dailyLimitMin: 15,
    defaultSessionMin: 5,
  }),
];

/** Minutes on each of the last 14 days, starting with today. */
const DAILY_MINUTES = [
  ['youtube', [12, 28, 24, 15, 19, 22, 17, 26, 30, 29, 21, 24, 27, 23]],
  ['instagram', [9, 18, 21, 11, 8, 14, 12, 17, 24, 22, 15, 13, 19, 16]],
  ['reddit', [7, 12, 16, 6, 9, 5, 11, 10, 14, 18, 8, 12, 7, 13]],
  ['tiktok', [15, 6, 10, 4, 3, 7, 5, 12, 15, 15, 9, 8, 11, 10]],
] as const;

const PURPOSES = ['search', 'following', 'search', 'timedBrowse'] as const;

const ROUTINES = [
  buildRoutine({id: 'deep-work', name: 'Deep work', weekdays: [1, 2, 3, 4, 5]}),
  buildRoutine({
    id: 'wind-down',
    name: 'Wind down',
    kind: 'sleep',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '22:00',
    endTime: '06:00',
    platformIds: PLATFORMS.map(platform => platform.id),
  }),
];

/** One session per platform and day, oldest first, with the matching usage. */
function createHistory(
  now: Date,
): Pick<CollectionValues, 'sessions' | 'usage'> {
  const sessions = DAILY_MINUTES.flatMap(
    ([platformId, minutesByDay], platformIndex) =>
      minutesByDay.map((minutes, daysAgo) => {
        const startedAt = startOfDay(addDays(now, -daysAgo));
        const secondsUsed = minutes * 60;
        return buildSession({
          id: `${platformId}-${daysAgo}`,
          platformId,
          purpose: PURPOSES[(daysAgo + platformIndex) % PURPOSES.length],
          startedAt: startedAt.toISOString(),
          endedAt: addSeconds(startedAt, secondsUsed).toISOString(),
          plannedMin: minutes,
          secondsUsed,
          blockedCount: Math.floor(minutes / 5),
        });
      }),
  ).sort((first, second) => first.startedAt.localeCompare(second.startedAt));

  const usage = sessions.map(
    ({startedAt, platformId, secondsUsed, blockedCount}) =>
      buildUsageDay({
        date: getDayKey(new Date(startedAt)),
        targetId: platformId,
        secondsUsed,
        blockedCount,
      }),
  );
  return {sessions, usage};
}

function createProfiles(now: Date): Profile[] {
  const accounts = [
    ['instagram', 'Personal'],
    ['instagram', 'Work'],
    ['youtube', 'Personal'],
    ['reddit', 'Personal'],
  ] as const;
  return accounts.map(([platformId, label], index) =>
    buildProfile({
      id: `profile-${index}`,
      containerId: `container-${index}`,
      platformId,
      label,
      createdAt: addDays(now, -30).toISOString(),
      lastUsedAt: addDays(now, -index).toISOString(),
    }),
  );
}

function createDrafts(now: Date): Draft[] {
  const drafts: Partial<Draft>[] = [
    {
      id: 'market-day',
      platformId: 'instagram',
      text: 'Market day! The new glazes came out of the kiln this morning.\n\nStall 14, until 3 pm.\n\n#ceramics #handmade',
    },
    {
      id: 'glaze-question',
      platformId: 'reddit',
      text: 'Why does my celadon glaze crack on thin rims only?',
    },
    {
      id: 'spring-classes',
      text: 'Spring classes open next week. Six seats each.',
    },
  ];
  return drafts.map((draft, daysAgo) => {
    const savedAt = addDays(now, -daysAgo).toISOString();
    return buildDraft({...draft, createdAt: savedAt, updatedAt: savedAt});
  });
}

function createCheckIns(now: Date): CheckIn[] {
  const firstDay = startOfDay(addDays(now, now.getHours() < 18 ? 0 : 1));
  const getTimestamp = (
    dayOffset: number,
    hours: number,
    minutes = 0,
  ): string =>
    set(addDays(firstDay, dayOffset), {hours, minutes}).toISOString();
  return [
    buildCheckIn({
      id: 'comments',
      at: getTimestamp(0, 18, 30),
      note: 'Answer comments',
      draftId: 'market-day',
      repeat: 'weekly',
    }),
    buildCheckIn({
      id: 'messages',
      at: getTimestamp(0, 20),
      note: 'Catch up on messages',
    }),
    buildCheckIn({
      id: 'classes',
      at: getTimestamp(2, 12, 30),
      note: 'Announce the classes',
      draftId: 'spring-classes',
    }),
  ];
}

/** Two weeks of a free user's data, ending at `now`. */
export function createSampleData(now: Date): Partial<CollectionValues> {
  return {
    settings: buildSettings(),
    platforms: PLATFORMS,
    routines: ROUTINES,
    profiles: createProfiles(now),
    pins: [
      {platformId: 'youtube', handle: 'openlectures'},
      {platformId: 'instagram', handle: 'potterystudio'},
    ],
    drafts: createDrafts(now),
    checkIns: createCheckIns(now),
    ...createHistory(now),
  };
}
