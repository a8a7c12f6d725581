import { compact } from 'es-toolkit/array';

import type { RecognitionListener } from '../../../platform/SpeechRecognizer';

/** The recognizer's alternatives, best first. */
export type Transcripts = readonly [string, ...string[]];

export interface UtteranceListener {
  /** Receives a partial result, which may still change. */
  onInterim: (transcripts: Transcripts) => void;
  /** Called once for each complete utterance. */
  onUtterance: (transcripts: Transcripts) => void;
  /** Called when an error ends the recognition: no `onUtterance` follows for the interim results. */
  onDiscard: () => void;
}

interface UtteranceCollector {
  addResult: RecognitionListener['onResult'];
  /** Completes an utterance that has interim results but no final one. */
  flushUtterance: () => void;
}

/** Recognizers often report a single word as an interim result and then an empty final one: the interim one is used. */
export function createUtteranceCollector({ onInterim, onUtterance }: UtteranceListener): UtteranceCollector {
  let pendingTranscripts: Transcripts | null = null;

  function flushUtterance(): void {
    const transcripts = pendingTranscripts;
    pendingTranscripts = null;
    if (transcripts) {
      onUtterance(transcripts);
    }
  }

  return {
    addResult({ transcripts, isFinal }) {
      const [bestTranscript, ...alternatives] = compact(transcripts.map((transcript) => transcript.trim()));
      if (bestTranscript !== undefined) {
        pendingTranscripts = [bestTranscript, ...alternatives];
      }
      if (isFinal) {
        flushUtterance();
      } else if (pendingTranscripts) {
        onInterim(pendingTranscripts);
      }
    },
    flushUtterance,
  };
}
