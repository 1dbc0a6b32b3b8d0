import type { Position } from '@pedalane/core';

import type { OsmTags } from './types';

// OPL is osmium's text format, one object a line: https://osmcode.org/opl-file-format/
// These parsers read it as written without metadata.

export interface WayNode {
  id: number;
  /** Absent when the extract lacks the node. */
  position?: Position;
}

export interface RelationMember {
  /** `n1`, `w2` or `r3`. */
  osmId: string;
  /** Escaped, as in the line. */
  role: string;
}

export interface OplWay {
  id: number;
  tags: OsmTags;
  nodes: WayNode[];
}

/** Parses a line such as `w7 Thighway=path Nn1x8.69y49.41,n2xy`. */
export function parseWay(line: string): OplWay {
  return { ...parseWayHeader(line), nodes: parseWayNodes(line) };
}

export function parseWayHeader(line: string): Omit<OplWay, 'nodes'> {
  const [id = '', tags = ''] = line.split(' ', 2);
  return { id: Number(id.slice(1)), tags: parseTags(tags) };
}

export function parseWayNodes(line: string): WayNode[] {
  return splitList(line.slice(line.indexOf(' N') + 1)).map(parseNode);
}

/** Parses a line such as `r9 Troute=bicycle Mw7@forward,n1@`. */
export function parseRelation(line: string): { tags: OsmTags; members: RelationMember[] } {
  const [, tags = '', members = ''] = line.split(' ');
  return { tags: parseTags(tags), members: splitList(members).map(parseMember) };
}

/** Returns the line of a way with other nodes, or of a relation with other members. */
export function replaceReferences(line: string, references: string[]): string {
  const [osmId, tags, oldReferences = ''] = line.split(' ');
  return `${osmId} ${tags} ${oldReferences.charAt(0)}${references.join()}`;
}

function parseMember(text: string): RelationMember {
  const [osmId = '', role = ''] = text.split('@');
  return { osmId, role };
}

function parseNode(text: string): WayNode {
  const id = Number.parseInt(text.slice(1));
  const xIndex = text.indexOf('x');
  const yIndex = text.indexOf('y');
  if (yIndex <= xIndex + 1) return { id };
  const lng = Number(text.slice(xIndex + 1, yIndex));
  return { id, position: { lat: Number(text.slice(yIndex + 1)), lng } };
}

function parseTags(field: string): OsmTags {
  const tags: OsmTags = {};
  for (const tag of splitList(field)) {
    const separatorIndex = tag.indexOf('=');
    tags[unescapeText(tag.slice(0, separatorIndex))] = unescapeText(tag.slice(separatorIndex + 1));
  }
  return tags;
}

/** A field is one letter and a comma-separated list. */
function splitList(field: string): string[] {
  return field.length > 1 ? field.slice(1).split(',') : [];
}

function unescapeText(text: string): string {
  // Most texts have no escape, and this check halves the time that tags take to parse.
  if (!text.includes('%')) return text;
  return text.replace(/%([0-9a-f]+)%/g, (_match, hex: string) =>
    String.fromCodePoint(Number.parseInt(hex, 16)),
  );
}
