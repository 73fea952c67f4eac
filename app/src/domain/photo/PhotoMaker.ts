import {
  asStage,
  runInSlices,
  withoutProgress,
  type Layer,
  type NewId,
  type OwnMotif,
  type Pixels,
  type Point,
  type Region,
  type Ring,
  type Work,
} from '@pressleaf/core';
import {
  findSubject,
  finishPhoto,
  layOutPhoto,
  planPhoto,
  studyPhoto,
  subjectOutline,
  toggleArea,
  type PhotoPlan,
  type PhotoSettings,
  type Spot,
  type Subject,
} from '@pressleaf/core/photo';
import { Observable } from '../editor/Observable';

export type PhotoJob = 'studying' | 'outlining' | 'previewing' | 'finishing';

export interface PhotoState {
  /** The plan of all of the photo, once it has been studied. */
  readonly whole: PhotoPlan | null;
  /** What the quilter has outlined, after each change. The last is in use, and the others are for Undo. */
  readonly subjects: readonly { readonly cells: Subject; readonly outline: Region }[];
  readonly onlySubject: boolean;
  readonly detail: readonly Spot[];
  /** The latest preview, which stays on show while the next is made. */
  readonly layers: readonly Layer[] | null;
  readonly job: PhotoJob | null;
  readonly progress: number;
  readonly error: unknown;
}

const FRESH: PhotoState = {
  whole: null,
  subjects: [],
  onlySubject: false,
  detail: [],
  layers: null,
  job: null,
  progress: 0,
  error: null,
};

/** One cropped photo on its way to being a motif. It does one job at a time, and starting a job cancels the last. */
export class PhotoMaker extends Observable<PhotoState> {
  private running = new AbortController();
  private planned: { subject?: Subject; detail: readonly Spot[]; plan: PhotoPlan } | undefined;

  constructor() {
    super(FRESH);
  }

  async open(reading: Promise<Pixels>): Promise<void> {
    this.set(FRESH);
    await this.run(
      'studying',
      reading.then(pixels => this.studying(pixels)),
    );
  }

  async outline(loop: Ring): Promise<void> {
    const { whole } = this.state;
    if (whole) await this.run('outlining', this.outlining(whole, loop));
  }

  async toggleAreaAt(point: Point): Promise<void> {
    const { whole, subjects, job } = this.state;
    if (!whole || job === 'outlining') return;
    const kept = subjects.at(-1)?.cells ?? new Uint8Array(whole.study.cells.length);
    await this.run('outlining', this.keeping(whole, toggleArea(whole, kept, point)));
  }

  undoSubject(): void {
    this.cancel();
    this.set({ subjects: this.state.subjects.slice(0, -1) });
  }

  async preview(settings: PhotoSettings): Promise<void> {
    const { whole } = this.state;
    const layers = whole && (await this.run('previewing', this.layingOut(whole, settings)));
    if (layers) this.set({ layers });
  }

  /** Gives nothing if it is cancelled, or fails. */
  async finish(settings: PhotoSettings, title: string, newId: NewId): Promise<OwnMotif | undefined> {
    const { whole } = this.state;
    return whole ? this.run('finishing', this.finishing(whole, settings, title, newId)) : undefined;
  }

  cancel(): void {
    this.running.abort();
    this.set({ job: null });
  }

  private *studying(pixels: Pixels): Work<void> {
    const study = yield* asStage(0, 0.75, studyPhoto(pixels));
    const whole = yield* asStage(0.75, 1, planPhoto(study));
    this.planned = { detail: FRESH.detail, plan: whole };
    this.set({ whole });
  }

  private *outlining(whole: PhotoPlan, loop: Ring): Work<void> {
    yield* this.keeping(whole, yield* findSubject(whole.study, loop));
  }

  private *keeping({ study }: PhotoPlan, cells: Subject): Work<void> {
    const outline = yield* subjectOutline(study, cells);
    this.set({ subjects: [...this.state.subjects, { cells, outline }] });
  }

  private *layingOut({ study }: PhotoPlan, settings: PhotoSettings): Work<Layer[]> {
    const { detail, onlySubject, subjects } = this.state;
    const subject = onlySubject ? subjects.at(-1)?.cells : undefined;
    if (this.planned?.detail !== detail || this.planned.subject !== subject) {
      this.planned = { subject, detail, plan: yield* withoutProgress(planPhoto(study, { subject, detail })) };
    }
    return yield* layOutPhoto(this.planned.plan, settings);
  }

  /** It lays the pieces out again, since the preview on show may be of older settings. */
  private *finishing(whole: PhotoPlan, settings: PhotoSettings, title: string, newId: NewId): Work<OwnMotif> {
    const layers = yield* asStage(0, 0.15, this.layingOut(whole, settings));
    return yield* asStage(0.15, 1, finishPhoto(layers, title, new Date(), newId));
  }

  private async run<Result>(job: PhotoJob, work: Work<Result> | Promise<Work<Result>>): Promise<Result | undefined> {
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    this.set({ job, progress: 0, error: null });
    try {
      const onProgress = (share: number): void => this.set({ progress: Math.max(share, this.state.progress) });
      return await runInSlices(await work, { signal, onProgress });
    } catch (error) {
      if (!signal.aborted) this.set({ error });
      return undefined;
    } finally {
      if (!signal.aborted) this.set({ job: null });
    }
  }
}
