import { Injectable } from '@nestjs/common';
import { Database } from '../../../shared/database/database';
import { SharedWork } from '../../../shared/shared-work';
import { PatternRenderer, type FabricAmount } from '../domain/pattern-renderer';
import type { PatternRow } from '../domain/pattern.entity';
import { PatternQueue } from './pattern-queue';
import { PatternsService } from './patterns.service';
import { documentOf, PatternSnapshotRow } from '../domain/pattern-snapshot';

export interface PatternCloth extends Pick<PatternRow, 'name' | 'designId'> {
  readonly materials: readonly FabricAmount[];
}

/** The cloth that a ready pattern's PDF asks for. */
@Injectable()
export class PatternMaterials {
  private readonly workingOut = new SharedWork<FabricAmount[]>();

  constructor(
    private readonly database: Database,
    private readonly patterns: PatternsService,
    private readonly queue: PatternQueue,
    private readonly renderer: PatternRenderer,
  ) {}

  async of(ownerId: string, patternId: string): Promise<PatternCloth> {
    const pattern = await this.patterns.getReady(ownerId, patternId);
    const snapshot = await this.database.read(tx => tx.findOneBy(PatternSnapshotRow, { patternId }));
    const materials = snapshot?.materials ?? (await this.workingOut.run(patternId, () => this.workOut(pattern)));
    return { name: pattern.name, designId: pattern.designId, materials };
  }

  /** Release 1.0.0 stored no materials, so its patterns get theirs when a kit is first asked for. */
  private async workOut(pattern: PatternRow): Promise<FabricAmount[]> {
    const materials = await this.queue.turns.run(pattern.ownerId, async signal =>
      this.renderer.firstReleaseMaterials(await this.database.read(tx => documentOf(tx, pattern)), signal),
    );
    await this.database.write(tx => tx.update(PatternSnapshotRow, { patternId: pattern.id }, { materials }));
    return materials;
  }
}
