import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export function getAnswerDelayMessage(delaySec: number): MessageDescriptor {
  return delaySec === 0 ? msg`Immediately` : msg`After ${delaySec} s`;
}
