import type { ImportOptions } from '@ironweek/core/transfer/schemas';
import { FITNOTES_HEADER, HEVY_HEADER, STRONG_EXPORT, STRONG_HEADER } from '@ironweek/test/fixtures/workout-exports';
import { describe, expect, it } from 'vitest';
import { parseHistory } from './parse-history';

async function parseText(content: string | Buffer, options: ImportOptions = { weightUnit: 'kg' }, timeZone = 'UTC') {
  const { sessions, report } = await parseHistory(Buffer.from(content), options, timeZone);
  const sets = sessions.flatMap(({ blocks, date, startedAt, endedAt, name }) =>
    blocks.flatMap(({ exercise, notes, sets: blockSets }) =>
      blockSets.map(({ lineOffset, ...set }) => ({
        date,
        startedAt,
        endedAt,
        name,
        exercise: exercise.name,
        notes,
        ...set,
      })),
    ),
  );
  return { sessions, report, sets };
}

function buildStrongFile(...setCells: string[]): string {
  return [STRONG_HEADER, ...setCells.map((cells) => `2024-03-18 18:05:00,Push,1h,${cells}`)].join('\n');
}

function buildDatedFile(...dates: string[]): string {
  return [STRONG_HEADER, ...dates.map((date) => `"${date}",Push,,Dip,1,0,5,0,0,,,`)].join('\n');
}

describe('formats', () => {
  const start = '2024-03-18 18:05:00';
  const unitRow = `${start};Push;Dip;1;20;kg;5;;;;;;`;
  it.each([
    [STRONG_HEADER, `${start},Push,1h 13m,Dip,1,20.0,5.0,0,0.0,,,0`, 73],
    [
      'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes',
      `${start},Push,Dip,0,20,5,0,0,,`,
      null,
    ],
    [
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      `${start},Push,1h,Dip,1,20,5,0,0,,,`,
      60,
    ],
    [
      "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,RPE",
      `${start},Push,1h 2min,Dip,,20,5,0,0,`,
      62,
    ],
    [
      '日期,锻炼名称,时长,运动名称,设置顺序,重量,次,距离,秒,备注,锻炼备注,RPE',
      `${start},Push,1小时13分钟,Dip,1,20,5,0,0,,,`,
      73,
    ],
    [
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds',
      `1;${start};Push;4500;Dip;1;20;5;;;`,
      75,
    ],
    [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes',
      unitRow,
      null,
    ],
    ['', unitRow, null],
    ['', `${unitRow};54m`, 54],
    [
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds',
      `${start},Push,Dip,1,44.09245243697551,5,0,0`,
      null,
    ],
    [HEVY_HEADER, 'Push,"18 Mar 2024, 18:05","18 Mar 2024, 18:50",,Dip,,,0,normal,20,5,,,', 45],
  ])('reads the header "%s"', async (header, row, durationMin) => {
    const { sets, report } = await parseText(`${header}\n${row}`);
    const startedAt = '2024-03-18T18:05:00.000Z';
    const endedAt = durationMin && new Date(Date.parse(startedAt) + durationMin * 60_000).toISOString();
    expect(sets).toEqual([
      {
        date: '2024-03-18',
        startedAt,
        endedAt,
        name: 'Push',
        exercise: 'Dip',
        notes: '',
        type: 'working',
        done: true,
        weightKg: 20,
        reps: 5,
      },
    ]);
    expect(report).toMatchObject({ skippedRows: [], adjustedRows: [] });
  });

  it('reads the set types, supersets, notes and imperial units of Hevy', async () => {
    const header = HEVY_HEADER.replace('_kg', '_lbs').replace('_km', '_miles');
    const sessionCells = '"Legs, heavy 🔥","May 7, 2024, 6:13 AM",,';
    const { sets, report } = await parseText(
      `${header}\n${sessionCells},Squat,0,Low\\nbar,0,warmup,135,5,,,\n${sessionCells},Squat,0,Low\\nbar,1,dropset,225,3,,,9.5\n${sessionCells},Run,,,0,failure,,,1.5,600,`,
    );
    expect(report).toMatchObject({ format: 'hevy', statedWeightUnits: ['lb'], needsWeightUnit: false });
    expect(sets).toMatchObject([
      { name: 'Legs, heavy 🔥', type: 'warmup', weightKg: 61.235, supersetId: '0', notes: 'Low\nbar' },
      { type: 'drop', weightKg: 102.058, rpe: 9.5 },
      { type: 'failure', distanceM: 2414.016, durationSec: 600, supersetId: undefined },
    ]);
  });

  it('reads the mixed units, times and unquoted commas of FitNotes', async () => {
    const rows = [
      'Row,Back,100,lbs,8,,,',
      'Press (Each Side, Dumbbells),Shoulders,12,kgs,9,,,',
      'Run,Cardio,,,,2,mi.,0:09:21',
    ];
    const { sets, report } = await parseText(
      [FITNOTES_HEADER, ...rows.map((row) => `2024-03-18,${row}`)].join('\n'),
      {},
    );
    expect(report).toMatchObject({ format: 'fitnotes', statedWeightUnits: ['lb', 'kg'], needsWeightUnit: false });
    expect(sets).toMatchObject([
      { startedAt: '2024-03-18T12:00:00.000Z', weightKg: 45.359 },
      { exercise: 'Press (Each Side, Dumbbells)', weightKg: 12, reps: 9 },
      { distanceM: 3218.688, durationSec: 561 },
    ]);
  });

  it.each<[string, string, ImportOptions]>([
    ['60 kg,8 reps,0,0', '60,8,0,0', { weightUnit: 'kg' }],
    ['"62,5KG",1 rep,0,0', '62.5,1,0,0', { weightUnit: 'kg' }],
    ['135 lbs.,8x,0,0', '135,8,0,0', { weightUnit: 'lb' }],
    ['1200 lb,5,0,0', '1200,5,0,0', { weightUnit: 'lb' }],
    ['0 kg,0,1.5 km,45 seconds', '0,0,1.5,45', { distanceUnit: 'km' }],
    ['0,0,1 mile,1.5 mins', '0,0,1,90', { distanceUnit: 'mi' }],
  ])('reads the cells %s as %s with %j', async (cells, plainCells, options) => {
    const { sets, report } = await parseText(buildStrongFile(`Dip,1,${cells}`), {});
    expect(sets).toEqual((await parseText(buildStrongFile(`Dip,1,${plainCells}`), options)).sets);
    expect(report).toMatchObject({ skippedRows: [], needsWeightUnit: false, needsDistanceUnit: false });
  });

  it.each([
    `${HEVY_HEADER}\nPush,"18 Mar 2024, 18:05",,,Carry,,,0,normal,135 lbs,5,40 m,,`,
    `${FITNOTES_HEADER}\n2024-03-18,Carry,Back,135 lbs,kgs,5,40 m,km,`,
  ])('prefers the unit in a cell to that of the header, the row and the options (%#)', async (content) => {
    const { sets, report } = await parseText(content, { weightUnit: 'kg', distanceUnit: 'km' });
    expect(sets).toMatchObject([{ weightKg: 61.235, distanceM: 40 }]);
    expect(report.statedWeightUnits).toEqual(['lb']);
  });

  it('keeps empty sets, and reads rest timers and notes as no sets', async () => {
    const { sets, report } = await parseText(
      buildStrongFile('Dip,Note,0,0,0,0,Wide,,', 'Dip,1,0,0,0,0,,,', 'Dip,Ruhezeit,0,0,0,90,,,', 'Dip,É,0,7,0,0,,,'),
    );
    expect(sets).toMatchObject([
      { reps: 0, notes: 'Wide' },
      { reps: 7, type: 'failure' },
    ]);
    expect(report.skippedRows).toEqual([]);
  });

  it('joins the interleaved rows of a superset, and separates an exercise that restarts', async () => {
    const { sessions } = await parseText(
      buildStrongFile(...['Dip,1', 'Row,1', 'Dip,2', 'Row,2', 'Dip,1'].map((cells) => `${cells},0,5`)),
    );
    expect(sessions[0]?.blocks.map(({ exercise, sets }) => `${exercise.name} ${sets.length}`)).toEqual([
      'Dip 2',
      'Row 2',
      'Dip 1',
    ]);
  });
});

describe('a file that was saved again', () => {
  const mapLines = (text: string, mapLine: (line: string) => string) => text.trim().split('\n').map(mapLine).join('\n');
  it.each<[string, (text: string) => string]>([
    ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a retyped workout name', (text) => text.replace('Push,1h 5m,Plank', 'PUSH.,1h 5m,Plank')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title', (text) => `sep=,\nMy "log\n\n${text}`],
    ['empty rows', (text) => text.replaceAll('\n', '\n\n  \n,,,\n')],
    ['an upper-case header', (text) => text.replace(STRONG_HEADER, STRONG_HEADER.toUpperCase())],
    ['quotes and spaces', (text) => mapLines(text, (line) => `"${line.replaceAll(',', '", "')}"`)],
    ['reversed columns', (text) => mapLines(text, (line) => line.split(',').reverse().join())],
    ['day-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['month-first dates', (text) => text.replace(/20(\d\d)-0(\d)-(\d\d)/g, '$2/$3/$1')],
  ])('gives the same sets with %s', async (_description, transform) => {
    const { sets, report } = await parseText(transform(STRONG_EXPORT));
    expect(sets).toEqual((await parseText(STRONG_EXPORT)).sets);
    expect([sets.length, report.skippedRowCount]).toEqual([9, 1]);
  });
});

describe('dates', () => {
  it.each([
    ['2018/8/31 5:49', '2018-08-31T05:49'],
    ['30 Abr 2024, 19:37', '2024-04-30T19:37'],
    ['2 Set 2024, 19:37', '2024-09-02T19:37'],
    ['2 Out 2024, 19:37', '2024-10-02T19:37'],
    ['May 7, 2024, 12:13\u202fAM', '2024-05-07T00:13'],
    ['7-Sep-24 12:13 pm', '2024-09-07T12:13'],
    ['45369.75', '2024-03-18T18:00'],
    ['2024-03-18T18:00:00+02:00', '2024-03-18T16:00'],
    ['04/04/2024', '2024-04-04T12:00'],
  ])('reads %s', async (text, expectedMinute) => {
    expect((await parseText(buildDatedFile(text))).sets).toMatchObject([{ startedAt: `${expectedMinute}:00.000Z` }]);
  });

  it("keeps the file's date in the user's time zone", async () => {
    const { sets } = await parseText(buildDatedFile('2024-12-18 00:55:00'), {}, 'Asia/Kolkata');
    expect(sets).toMatchObject([{ date: '2024-12-18', startedAt: '2024-12-17T19:25:00.000Z' }]);
  });

  it('requires dateOrder when the file proves neither order or both', async () => {
    const file = buildDatedFile('03/04/2024');
    await expect(parseText(file)).rejects.toMatchObject({ code: 'date_order_required' });
    await expect(parseText(buildDatedFile('13/04/2024', '04/13/2024'))).rejects.toMatchObject({
      code: 'date_order_required',
    });
    expect((await parseText(file, { dateOrder: 'day_first' })).sets).toMatchObject([{ date: '2024-04-03' }]);
    expect((await parseText(file, { dateOrder: 'month_first' })).sets).toMatchObject([{ date: '2024-03-04' }]);
  });

  it.each(['2023-02-29', '1969-12-31', '2024-03-18 24:30', 'Total', ''])('skips the date "%s"', async (value) => {
    expect((await parseText(buildDatedFile(value))).report.skippedRows).toEqual([
      { line: 2, reason: 'invalid_date', value },
    ]);
  });
});

describe('faults', () => {
  it.each([
    [',1,20,5', 'missing_exercise'],
    ['Dip,1,#REF!,5', 'invalid_number'],
    ['Dip,1,-20,5', 'invalid_number'],
    ['Dip,1,20,5.5', 'invalid_number'],
    ['Dip,1,2 plates,5', 'invalid_number'],
    ['Dip,1,kg,5', 'invalid_number'],
    ['Dip,1,20,5 kg', 'invalid_number'],
    ['Dip,1,"1,250 lb",5', 'ambiguous_number'],
    ['Dip,1,1001 kg,5', 'out_of_range'],
    ['Dip,1,20,0,"5,000"', 'ambiguous_number'],
    ['Dip,1,1001,5', 'out_of_range'],
    ['Dip,Other,20,5', 'unknown_row_type'],
    ['Dip,1,2', 'wrong_column_count'],
    ['Dip,1,22,5,8,0,0,,,', 'wrong_column_count'],
  ])('skips %s as %s, on its line in the file', async (cells, reason) => {
    const { sets, report } = await parseText(`Title\n${buildStrongFile('Dip,1,20,5,0,0,"Two\r\nlines",,\n', cells)}`);
    expect(sets).toHaveLength(1);
    expect(report.skippedRows).toMatchObject([{ line: 6, reason }]);
  });

  it('keeps a set whose secondary values are unusable, and reports each', async () => {
    const { sets, report } = await parseText(
      buildStrongFile(`Dip,X,20,5,3,0,${'🔥'.repeat(1001)},,15`).replace(',1h,', ',264h 1m,'),
    );
    expect(sets).toMatchObject([
      { endedAt: null, type: 'working', weightKg: 20, distanceM: undefined, rpe: undefined, notes: '🔥'.repeat(1000) },
    ]);
    expect(report.adjustedRows.map(({ reason }) => reason)).toEqual([
      'unknown_set_type',
      'unknown_distance_unit',
      'invalid_rpe',
      'text_truncated',
      'invalid_duration',
    ]);
  });

  it('applies distanceUnit to a distance without a unit', async () => {
    const { sets, report } = await parseText(buildStrongFile('Run,1,0,0,3,900'), { distanceUnit: 'km' });
    expect([sets[0]?.distanceM, report.needsDistanceUnit, report.needsWeightUnit]).toEqual([3000, true, false]);
  });

  it('reports the sets beyond the limit of a session', async () => {
    const { sets, report } = await parseText(buildStrongFile(...Array<string>(1100).fill('Dip,1,0,5')));
    expect([sets.length, report.skippedRows.length, report.skippedRowCount]).toEqual([500, 500, 600]);
  });

  it.each([
    ['import_empty', '\n'],
    ['import_not_utf8', Buffer.from(buildStrongFile('Développé,1,20,5'), 'latin1')],
    ['import_not_utf8', Buffer.from(`\ufeff${STRONG_EXPORT}`, 'utf16le')],
    ['import_unknown_format', STRONG_EXPORT.replace('Exercise Name', 'menu')],
    ['import_malformed', buildStrongFile('"Dip,1,20,5')],
    ['import_malformed', buildStrongFile(','.repeat(300_000))],
  ])('rejects with %s', async (code, content) => {
    await expect(parseText(content)).rejects.toMatchObject({ code });
  });
});
