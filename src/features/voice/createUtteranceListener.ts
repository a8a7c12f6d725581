import { containsCancelWord, parseFixedCommand, parseVoiceCommand } from './commands/parseVoiceCommand';
import type { CommandContext, VoiceCommand } from './commands/VoiceCommand';
import { getCommandScope, isCommandAllowed } from './commandScope';
import { executeCommand, findNumberedButton, type CommandDependencies } from './executeCommand';
import { listPageLabels } from './pageButtons';
import type { Transcripts, UtteranceListener } from './recognition/createUtteranceCollector';
import type { RecognizedPhrase } from './VoiceState';

interface CommandMatch {
  transcript: string;
  command: VoiceCommand;
  isLabelMatch: boolean;
}

/** Returns the best of the alternatives that is a command. */
function findCommandMatch(transcripts: Transcripts, context: CommandContext): CommandMatch | null {
  for (const transcript of transcripts) {
    const command = parseVoiceCommand(transcript, context);
    if (command) {
      return { transcript, command, isLabelMatch: parseFixedCommand(transcript, context) === null };
    }
  }
  return null;
}

/** Executes each utterance that is a command allowed on the current screen, and reports its text to `onPhrase`. */
export function createUtteranceListener(
  dependencies: CommandDependencies,
  onPhrase: (phrase: RecognizedPhrase) => void,
): UtteranceListener {
  const { dialCountdown, lifecycle, navigation, settings } = dependencies;
  /** Such an utterance may be the dial announcement, so it presses nothing and is never "Not understood". */
  let isUtteranceDuringDial = false;

  /** Cancels without waiting for a final result or a whole utterance: the word can merge with the announcement. */
  function checkPendingDial(transcripts: Transcripts): void {
    if (dialCountdown.store.getState().pendingDial) {
      isUtteranceDuringDial = true;
      if (transcripts.some(containsCancelWord)) {
        dialCountdown.cancelCountdown();
      }
    }
  }

  function canExecuteCommand({ command, isLabelMatch }: CommandMatch): boolean {
    const scope = getCommandScope(lifecycle.isForeground(), navigation.store.getState().screenKind);
    if (command.type !== 'pressButton') {
      return isCommandAllowed(command, scope);
    }
    const matchedButton = isLabelMatch ? findNumberedButton(command.buttonNumber, dependencies) : undefined;
    return !isUtteranceDuringDial && isCommandAllowed(command, scope, matchedButton?.action.type);
  }

  function handleUtterance(transcripts: Transcripts): void {
    checkPendingDial(transcripts);
    const match = findCommandMatch(transcripts, {
      pageCount: settings.store.getState().pageCount,
      buttonLabels: listPageLabels(dependencies, navigation.store.getState().pageIndex),
    });

    if (match || !isUtteranceDuringDial) {
      onPhrase({ text: match?.transcript ?? transcripts[0], isUnderstood: match !== null });
    }
    if (match && canExecuteCommand(match)) {
      executeCommand(match.command, dependencies);
    }
    resetUtterance();
  }

  function resetUtterance(): void {
    isUtteranceDuringDial = false;
  }

  return { onInterim: checkPendingDial, onUtterance: handleUtterance, onDiscard: resetUtterance };
}
