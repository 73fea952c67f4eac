import { canChangeSelection, type EditState } from '../editState';
import { fabricTool } from '../tools/fabricTool';
import { pinTool } from '../tools/pinTool';
import { tapOnlyTool } from '../tools/tapOnlyTool';
import type { ToolFactory } from '../tools/tool';
import { traceTool } from '../tools/traceTool';

export interface PanelRule {
  /** The panel closes when a change makes this false. */
  readonly needs?: (state: EditState) => boolean;
  /** What touches on the quilt mean while the panel is open. Left out, they select and move as usual. */
  readonly tool?: ToolFactory;
  /** Done in a Fabric panel that was opened from this one comes back here. */
  readonly leadsToFabric?: boolean;
  /** A menu of buttons, which has done its job once one of them opens a sheet. */
  readonly isMenu?: boolean;
}

const hasObjects = ({ selected }: EditState): boolean => selected.length > 0;

/** For a panel that shows its edit from the start, and so closes when that is cancelled or undone. */
const TRIAL: PanelRule = { tool: tapOnlyTool, needs: state => state.beforeTries !== null };

const RULES = {
  create: { isMenu: true },
  color: { isMenu: true },
  shape: { isMenu: true, needs: hasObjects },
  arrange: { isMenu: true, needs: hasObjects },
  fabric: { tool: fabricTool },
  colorways: { tool: pinTool },
  fewerFabrics: { tool: pinTool },
  palette: { leadsToFabric: true },
  borders: { leadsToFabric: true },
  layers: { leadsToFabric: true },
  adjust: { needs: canChangeSelection },
  history: {},
  trace: { tool: traceTool },
  wreath: TRIAL,
  repeat: TRIAL,
} satisfies Record<string, PanelRule>;

/** A panel is docked beside the quilt, which stays in view and can still be touched. */
export type PanelName = keyof typeof RULES;

/** A sheet covers the quilt. */
export type SheetName = 'motifs' | 'lettering' | 'retype' | 'photo' | 'size' | 'info' | 'help' | 'rename' | 'saveMotif';

export const ruleOf = (panel: PanelName | null): PanelRule => (panel ? RULES[panel] : {});
