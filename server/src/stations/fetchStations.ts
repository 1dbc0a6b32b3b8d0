import type { Position } from '@pedalane/core';
import uniqBy from 'lodash/uniqBy.js';

import { computeAvailability, type Availability } from './availability';
import { fetchFeedFile } from './fetchFeedFile';
import {
  discoverySchema,
  informationFileSchema,
  statusFileSchema,
  vehicleTypesSchema,
} from './gbfsSchemas';

const BIKE_FORM_FACTORS = ['bicycle', 'cargo_bicycle'];

export interface FeedStation extends Position {
  stationId: string;
  name: string;
  address: string;
  /** Null if the station has no real report; undefined if its status row is missing or invalid. */
  availability: Availability | null | undefined;
}

/** Returns the bike-share stations of the feed whose `gbfs.json` is at `feedUrl`. */
export async function fetchStations(
  feedUrl: string,
  currentTime: Date,
  signal: AbortSignal,
): Promise<FeedStation[]> {
  const files = await fetchFeedFile(feedUrl, discoverySchema, signal);
  const [informationUrl, statusUrl, vehicleTypesUrl] = [
    'station_information',
    'station_status',
    'vehicle_types',
  ].map((name) => files.find((file) => file.name === name)?.url);
  if (!informationUrl || !statusUrl) {
    throw new Error('gbfs.json must list station_information and station_status');
  }

  const [information, status, { vehicle_types: vehicleTypes }] = await Promise.all([
    fetchFeedFile(informationUrl, informationFileSchema, signal),
    fetchFeedFile(statusUrl, statusFileSchema, signal),
    vehicleTypesUrl
      ? fetchFeedFile(vehicleTypesUrl, vehicleTypesSchema, signal)
      : { vehicle_types: [] },
  ]);
  // An outage often looks like an empty list, which would retire every station.
  if (information.stations.length === 0) throw new Error('station_information has no valid row');

  const nonBikeTypes = vehicleTypes.filter((type) => !BIKE_FORM_FACTORS.includes(type.form_factor));
  if (vehicleTypes.length > 0 && nonBikeTypes.length === vehicleTypes.length) return [];

  const nonBikeTypeIds = new Set(nonBikeTypes.map((type) => type.vehicle_type_id));
  const availabilityById = new Map(
    status.stations.map((row) => [
      row.station_id,
      computeAvailability(row, nonBikeTypeIds, currentTime),
    ]),
  );
  return uniqBy(information.stations, 'station_id').map((row) => ({
    stationId: row.station_id,
    name: row.name,
    address: row.address,
    lat: row.lat,
    lng: row.lon,
    availability: availabilityById.get(row.station_id),
  }));
}
