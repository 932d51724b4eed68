// Calendar arithmetic for weekly series. It uses local times, so a daylight-saving change does not move a class.

import { DateTime } from "luxon";

/** Returns the epoch milliseconds of every session of the series. */
export function listSeriesStartTimes({ weekdays, startTime, firstDate, lastDate }, zone) {
  const startTimes = [];
  const lastDay = DateTime.fromISO(lastDate, { zone: "utc" });
  for (let day = DateTime.fromISO(firstDate, { zone: "utc" }); day <= lastDay; day = day.plus({ days: 1 })) {
    if (weekdays.includes(day.weekday)) {
      startTimes.push(DateTime.fromISO(`${day.toISODate()}T${startTime}`, { zone }).toMillis());
    }
  }
  return startTimes;
}

/** Applies another session's move to `startAt`: the same number of days later, at the new local time. */
export function shiftStartTime(startAt, { fromTime, toTime }, zone) {
  if (fromTime === toTime) {
    return startAt;
  }
  const [start, origin, destination] = [startAt, fromTime, toTime].map((time) => DateTime.fromMillis(time, { zone }));
  const dayCount = Math.round(start.startOf("day").diff(origin.startOf("day"), "days").days);
  return destination.plus({ days: dayCount }).toMillis();
}
