import { AiSummary } from '@catkin/mobile/src/api/generated/schemas/aiSummary.zod';
import { json, Router } from 'express';
import { z } from 'zod';

import { composeExplanation } from '../ai/compose-explanation';
import { composeReading } from '../ai/compose-reading';
import type { Clock } from '../clock';

const bodySchema = z.object({
  model: z.string().min(1),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
});

/** Serves the Chat Completions wire format. The last message must contain the summary as JSON. */
export function createAiRouter(clock: Clock): Router {
  return Router().post('/chat/completions', json(), (request, response) => {
    if (!request.get('authorization')?.startsWith('Bearer ')) {
      return response
        .status(401)
        .json(buildError('the Authorization header must hold a bearer key'));
    }
    const { data: body, error } = bodySchema.safeParse(request.body);
    if (error) return response.status(400).json(buildError(z.prettifyError(error)));

    const summaryJson = /\{.*\}/s.exec(body.messages.at(-1)?.content ?? '')?.[0] ?? 'null';
    const summary = AiSummary.safeParse(JSON.parse(summaryJson));
    if (summary.error) return response.status(400).json(buildError(z.prettifyError(summary.error)));

    const isExplanation = body.messages.some((message) => /explain/i.test(message.content));
    const content = (isExplanation ? composeExplanation : composeReading)(summary.data);
    return response.json({
      id: 'chatcmpl-fake',
      object: 'chat.completion',
      created: Math.floor(clock() / 1000),
      model: body.model,
      choices: [
        { index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal: null } },
      ],
    });
  });
}

function buildError(message: string) {
  return { error: { message, type: 'invalid_request_error', param: null, code: null } };
}
