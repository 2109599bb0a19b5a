import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads `user,lat,lng,time` rows, in time order, from the folder that `PROXIMITY_TEST_DATA` names. */
export function readTrace(name: 'porto-taxis' | 'gowalla-new-york') {
  const file = join(process.env.PROXIMITY_TEST_DATA ?? '', 'traces', `${name}.csv`);
  const [, ...rows] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  const pings = rows.map((row) => {
    const [user = '', lat, lng, time = ''] = row.split(',');
    return {
      memberKey: Number(user.slice(1)),
      lat: Number(lat),
      lng: Number(lng),
      recordedAt: Date.parse(time),
    };
  });
  return { pings, members: new Set(pings.map(({ memberKey }) => memberKey)).size };
}
