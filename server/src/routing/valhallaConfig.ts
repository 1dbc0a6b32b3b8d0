import { MAX_SNAP_DISTANCE_M } from '@pedalane/core';
import merge from 'lodash/merge.js';

const TILE_CACHE_BYTES_PER_THREAD = 256 * 2 ** 20;

/**
 * Returns the settings without which Valhalla does not start, at their default values.
 * The package's own generator needs Python, and its `getConfig` fails.
 */
export function createDefaultConfig(tileDirectory: string): object {
  const matrixLimits = { max_matrix_distance: 200_000, max_matrix_location_pairs: 2500 };
  return {
    // Valhalla's log would hold riders' positions.
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory },
    loki: {
      actions: ['route', 'locate', 'status'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      bicycle: { max_distance: 500_000, max_locations: 50, ...matrixLimits },
      pedestrian: {
        max_distance: 250_000,
        max_locations: 50,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
        ...matrixLimits,
      },
      isochrone: {
        max_contours: 4,
        max_time_contour: 120,
        max_distance: 25_000,
        max_locations: 1,
        max_distance_contour: 200,
      },
      trace: {
        max_distance: 200_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      skadi: { max_shape: 750_000, min_resample: 10 },
      max_exclude_locations: 50,
      max_exclude_polygons_length: 10_000,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 2,
    },
  };
}

/** Returns the settings with which Pedalane builds and searches a graph. */
export function createValhallaConfig(tileDirectory: string): object {
  return merge(createDefaultConfig(tileDirectory), {
    mjolnir: {
      max_cache_size: TILE_CACHE_BYTES_PER_THREAD,
      // Bicycle searches use neither.
      hierarchy: false,
      shortcuts: false,
      data_processing: {
        // Without a database of countries, the driving side comes from each way's tags.
        use_admin_db: false,
        infer_internal_intersections: false,
        allow_alt_name: true,
      },
    },
    // By default a search goes on past the best path, which only a graph with shortcuts needs.
    thor: { bidirectional_astar: { threshold_delta: 0 } },
    service_limits: { max_radius: MAX_SNAP_DISTANCE_M },
  });
}
