export interface RoutingEngine {
  /** The version of the graph that this process loaded at start-up. */
  graphVersion: string;
}
