import { CanvasView } from './canvas/CanvasView';
import { DragPreview } from './canvas/DragPreview';
import { TouchRouter } from './canvas/TouchRouter';
import { EditSession } from './EditSession';
import { Observable } from './Observable';
import { Panels } from './panels/Panels';
import { Recoloring } from './panels/Recoloring';
import { ActiveTool } from './tools/ActiveTool';
import type { TracePhoto } from './tracePhoto';

/** Switches that change how the quilt is shown or handled, and are no part of the design. */
export interface EditorOptions {
  readonly snapping: boolean;
  readonly showValues: boolean;
  readonly lightWall: boolean;
  /** A typed width or height changes the other with it. */
  readonly keepProportions: boolean;
}

/** An open design, together with the parts that show it and work on it. Each part keeps its own state. */
export class Editor extends EditSession {
  readonly trace = new Observable<{ readonly photo?: TracePhoto }>({});
  readonly options = new Observable<EditorOptions>({
    snapping: true,
    showValues: false,
    lightWall: false,
    keepProportions: true,
  });
  readonly panels: Panels = new Panels(this);
  readonly recoloring: Recoloring = new Recoloring(this);
  readonly view: CanvasView = new CanvasView(this);
  readonly dragPreview: DragPreview = new DragPreview(this.view);
  readonly tool: ActiveTool = new ActiveTool(this);
  readonly touches: TouchRouter = new TouchRouter(this.view, this.tool);
}
