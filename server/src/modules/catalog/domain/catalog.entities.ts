// These tables hold only what was published or changed on top of the catalog that ships in the app.
import type { Fabric, Motif } from '@pressleaf/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('packs')
export class PackRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') title!: string;
  /** The pack is released as this day begins in UTC. */
  @Column('text') releaseDate!: string;
  @Column('text') artistCredit!: string;
  @Column('text') license!: string;
  /** For a pack that ships with the server, a hash of the edition that was published. Null for a pack of the staff's. */
  @Column('text', { nullable: true }) shippedDigest!: string | null;
}

@Entity('motifs')
export class MotifRow {
  @PrimaryColumn('text') id!: string;
  /** Null for a bundled motif that was retired or repainted. */
  @Column('text', { nullable: true }) packId!: string | null;
  /** When this state of the motif became visible, or for a scheduled pack, will. */
  @Column('integer') changedAt!: number;
  /** When one of its fabrics last got a new look, which its thumbnail must show. */
  @Column('integer', { nullable: true }) repaintedAt?: number | null;
  @Column('simple-json') motif!: Motif;
}

@Entity('fabrics')
export class FabricRow {
  @PrimaryColumn('text') id!: string;
  @Column('integer') changedAt!: number;
  @Column('simple-json') fabric!: Fabric;
}
