import { SECOND_MS } from '@varda/core/clock';
import { z } from 'zod';
import type { Settings } from '../settings.ts';

export interface Question<Answer> {
  task: 'plan_day' | 'read_booking' | 'identify';
  instructions: string;
  /** The material to work on, sent as JSON so that it stays apart from the instructions. */
  input: unknown;
  jpeg?: Uint8Array;
  answer: z.ZodType<Answer>;
  maxOutputTokens: number;
  signal?: AbortSignal;
}

export interface Model {
  /** Resolves only with a whole answer that fits the schema; else throws `ModelFailure`. */
  ask<Answer>(question: Question<Answer>): Promise<Answer>;
}

/** The model was down, slow, cut short or unreadable. The message never quotes prompt or reply. */
export class ModelFailure extends Error {}

type ModelSettings = Pick<
  Settings,
  'MODEL_URL' | 'MODEL_NAME' | 'MODEL_API_KEY' | 'MODEL_TIMEOUT_SECONDS'
>;

export async function preloadModelLibraries(): Promise<void> {
  await import('ai');
  await import('@ai-sdk/openai-compatible');
}

async function complete<Answer>(
  settings: ModelSettings,
  question: Question<Answer>
): Promise<Answer> {
  // Imported dynamically to keep server start-up short.
  const { generateText, Output } = await import('ai');
  const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');

  const provider = createOpenAICompatible({
    name: 'model',
    baseURL: settings.MODEL_URL,
    apiKey: settings.MODEL_API_KEY,
    supportsStructuredOutputs: true,
  });
  const { task, instructions, input, jpeg, answer, maxOutputTokens, signal } = question;
  // llama.cpp holds the reply to the schema but never shows the schema to the model.
  const shape = JSON.stringify(z.toJSONSchema(answer, { io: 'input' }));
  const images = jpeg ? [{ type: 'image' as const, image: jpeg, mediaType: 'image/jpeg' }] : [];

  const result = await generateText({
    model: provider(settings.MODEL_NAME),
    system: `${instructions}\nReply with JSON that fits this schema: ${shape}`,
    messages: [
      { role: 'user', content: [{ type: 'text', text: JSON.stringify(input) }, ...images] },
    ],
    output: Output.object({ name: task, schema: answer }),
    maxOutputTokens,
    maxRetries: 1,
    timeout: settings.MODEL_TIMEOUT_SECONDS * SECOND_MS,
    abortSignal: signal,
  });
  if (result.finishReason !== 'stop') throw new ModelFailure(`ended with ${result.finishReason}`);
  return result.output;
}

/** A self-hosted OpenAI-compatible server: llama.cpp, Ollama or vLLM. */
export function createModel(settings: ModelSettings): Model {
  return {
    ask: (question) =>
      complete(settings, question).catch((error: Error) => {
        throw error instanceof ModelFailure ? error : new ModelFailure(error.name);
      }),
  };
}
