import { writeFile } from 'node:fs/promises';

import { offsetPosition, type Position } from '@pedalane/core';
import escape from 'lodash/escape.js';

type Tags = Record<string, string>;

/** Metres east and north of the fixture's origin. */
export type Offset = [eastM: number, northM: number];

/** Builds a small OSM extract. Elements at the same offset share one node, and so are connected. */
export class OsmFixture {
  private readonly nodes = new Map<string, { id: number; position: Position; tags: Tags }>();
  private readonly wayElements: string[] = [];
  private readonly relationElements: string[] = [];

  /** Fixtures that are imported together need distinct ranges of ids, set by `nextId`. */
  constructor(
    private readonly origin: Position,
    private nextId: number = 1,
  ) {}

  getPosition([eastM, northM]: Offset): Position {
    return offsetPosition(this.origin, { eastM, northM });
  }

  addNode(offset: Offset, tags: Tags = {}): number {
    const key = offset.map((meters) => Math.round(meters * 10)).join();
    const node = this.nodes.get(key) ?? {
      id: this.nextId++,
      position: this.getPosition(offset),
      tags: {},
    };
    this.nodes.set(key, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  addWay(offsets: Offset[], tags: Tags): number {
    const references = offsets.map((offset) => `<nd ref="${this.addNode(offset)}"/>`).join('');
    const id = this.nextId++;
    this.wayElements.push(`<way id="${id}">${references}${formatTags(tags)}</way>`);
    return id;
  }

  addRelation(members: { type: 'node' | 'way'; id: number; role?: string }[], tags: Tags): number {
    const references = members
      .map(({ type, id, role = '' }) => `<member type="${type}" ref="${id}" role="${role}"/>`)
      .join('');
    const id = this.nextId++;
    this.relationElements.push(`<relation id="${id}">${references}${formatTags(tags)}</relation>`);
    return id;
  }

  /** Writes OSM XML. `filePath` must end in `.osm`. */
  async writeFile(filePath: string): Promise<void> {
    const nodeElements = [...this.nodes.values()].map(
      ({ id, position: { lat, lng }, tags }) =>
        `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${formatTags(tags)}</node>`,
    );
    const elements = [...nodeElements, ...this.wayElements, ...this.relationElements];
    await writeFile(filePath, `<osm version="0.6">\n${elements.join('\n')}\n</osm>\n`);
  }
}

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${escape(key)}" v="${escape(value)}"/>`)
    .join('');
}
