import { remakeFaults, tryInAnswers } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import {
  allDifferent,
  calendarDay,
  optionalNote,
  percentage,
  reference,
  requiredText,
} from '../inputs';
import { limits } from '../limits';
import { admins, clientUsers, everyRole, operation, staff } from '../operation';
import { commentView } from '../schemas/comments';
import { orderDraft, seenVersion } from '../schemas/order-inputs';
import { orderView } from '../schemas/order-views';

const lineIds = z
  .array(reference())
  .min(1, 'Choose at least one line.')
  .max(limits.orderLines)
  .refine(allDifferent, 'List each line once.');

export const sendForTryIn = operation({
  method: 'post',
  path: '/orders/{id}/try-in',
  summary: 'Hold it while it is at the clinic for a try-in. Resuming it ends the try-in',
  roles: staff,
  body: z.object({
    ...seenVersion,
    returnDate: calendarDay,
    dueDate: calendarDay.optional(),
    note: optionalNote(500),
  }),
  result: orderView,
});

export const answerTryIn = operation({
  method: 'post',
  path: '/orders/{id}/try-in/answer',
  summary: "Give the clinic's answer to a try-in, which is also left as a comment",
  roles: everyRole,
  body: z
    .object({
      ...seenVersion,
      answer: z.enum(tryInAnswers, 'Choose an answer.'),
      note: optionalNote(2000),
    })
    .refine(({ answer, note }) => answer === 'approved' || Boolean(note), {
      path: ['note'],
      error: 'Say what should change.',
    }),
  result: orderView,
});

export const splitOrder = operation({
  method: 'post',
  path: '/orders/{id}/split',
  summary: 'Move some of its lines to a new, linked order, which is the result',
  roles: staff,
  body: z.object({ ...seenVersion, lineIds, dueDate: calendarDay.optional() }),
  result: orderView,
  creates: true,
});

export const remakeOrder = operation({
  method: 'post',
  path: '/orders/{id}/remake',
  summary: 'Remake a delivered order as a new, linked order, which is the result',
  roles: staff,
  body: z.object({
    reason: requiredText(500, 'Say why it is being remade.'),
    fault: z.enum(remakeFaults, 'Choose whose fault it was.').optional(),
    chargePercent: percentage().optional().meta({
      description: "Only an admin may send it. Until one sets it, the original's prices stand.",
    }),
    lineIds: lineIds.optional().meta({ description: 'Every line, if it is left out.' }),
    dueDate: calendarDay.optional(),
    notes: orderDraft.shape.notes,
  }),
  result: orderView,
  creates: true,
});

export const chargeRemake = operation({
  method: 'post',
  path: '/orders/{id}/remake-charge',
  summary: 'Set the charge of a remake that was opened without one',
  roles: admins,
  body: z.object({ ...seenVersion, chargePercent: percentage() }),
  result: orderView,
});

export const askForRemake = operation({
  method: 'post',
  path: '/orders/{id}/remake-request',
  summary: 'Ask for a remake of a delivered order, in a comment that staff can act on',
  roles: clientUsers,
  body: z.object({ text: requiredText(2000, 'Say what is wrong with the work.') }),
  result: commentView,
  creates: true,
});

export const declineRemake = operation({
  method: 'post',
  path: '/orders/{id}/remake-decline',
  summary: "Close the clinic's request without a remake, in a comment that says why",
  roles: staff,
  body: z.object({ text: requiredText(2000, 'Tell the clinic why.') }),
  result: commentView,
  creates: true,
});
