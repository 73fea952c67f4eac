import type { Work } from '../work';

export interface Vertex {
  readonly edges: Edge[];
  /** How many edges with room left lie between the source and it, or -1 if it is cut off. */
  depth: number;
  nextEdge: number;
}

interface Edge {
  readonly to: Vertex;
  room: number;
  back?: Edge;
}

export const newVertex = (): Vertex => ({ edges: [], depth: -1, nextEdge: 0 });

/** `strength` is the cost of parting the two. */
export function tie(one: Vertex, other: Vertex, strength: number): void {
  const there: Edge = { to: other, room: Math.ceil(strength) };
  there.back = { to: one, room: there.room, back: there };
  one.edges.push(there);
  other.edges.push(there.back);
}

function measureDepths(source: Vertex, vertices: readonly Vertex[]): void {
  vertices.forEach(vertex => {
    vertex.depth = -1;
    vertex.nextEdge = 0;
  });
  source.depth = 0;
  const reached = [source];
  for (const { edges, depth } of reached) {
    edges.forEach(({ to, room }) => {
      if (room === 0 || to.depth >= 0) return;
      to.depth = depth + 1;
      reached.push(to);
    });
  }
}

function send(from: Vertex, sink: Vertex, most: number): number {
  if (from === sink) return most;
  let left = most;
  for (let edge = from.edges[from.nextEdge]; edge?.back; edge = from.edges[++from.nextEdge]) {
    if (edge.room === 0 || edge.to.depth !== from.depth + 1) continue;
    const sent = send(edge.to, sink, Math.min(left, edge.room));
    edge.room -= sent;
    edge.back.room += sent;
    left -= sent;
    if (left === 0) break;
  }
  return most - left;
}

/** Parts the source from the sink at the least cost, by Dinic's method. Gives a test for being on the source's side. */
export function* minCut(source: Vertex, sink: Vertex, others: readonly Vertex[]): Work<(vertex: Vertex) => boolean> {
  const vertices = [source, sink, ...others];
  do {
    measureDepths(source, vertices);
    yield;
  } while (send(source, sink, 2 ** 30 - 1) > 0);
  return vertex => vertex.depth >= 0;
}
