import { HttpError } from './http';

const MODES = ['normal', 'slow', 'malformed', 'refusing', 'unavailable'] as const;
/** Longer than the app's wait before it offers "Look up later", shorter than the server's timeout. */
const DEFAULT_SLOW_DELAY_MS = 8000;

export type Mode = (typeof MODES)[number];

/** A rule with neither `match` nor `taskName` applies to every request. */
export type ModeRule = {
  mode: Mode;
  /** A substring of the request's user message or image prompt. */
  match?: string;
  taskName?: string;
  /** The extra delay of the `slow` mode. */
  delayMs?: number;
};

export type Behavior = { mode: Mode; delayMs: number };

export type ModeRegistry = {
  setRule(rule: ModeRule): void;
  getBehavior(taskName: string, userText: string): Behavior;
};

export function parseModeRule(body: unknown): ModeRule {
  const { mode, match, taskName, delayMs } = (body ?? {}) as ModeRule;
  if (!MODES.includes(mode)) throw new HttpError(400, `mode must be one of ${MODES.join(', ')}`);
  return { mode, match: match ?? undefined, taskName, delayMs };
}

export function createModeRegistry(): ModeRegistry {
  let rules: ModeRule[] = [];
  return {
    setRule(rule) {
      rules = rules.filter(
        ({ match, taskName }) => match !== rule.match || taskName !== rule.taskName,
      );
      if (rule.mode !== 'normal') rules.push(rule);
    },
    getBehavior(taskName, userText) {
      const rule = rules.findLast(
        (candidate) =>
          (candidate.taskName ?? taskName) === taskName && userText.includes(candidate.match ?? ''),
      );
      const delayMs = rule?.mode === 'slow' ? (rule.delayMs ?? DEFAULT_SLOW_DELAY_MS) : 0;
      return { mode: rule?.mode ?? 'normal', delayMs };
    },
  };
}
