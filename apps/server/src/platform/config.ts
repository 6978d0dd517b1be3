import { countrySchema, httpUrlSchema } from '@steadykin/domain';
import { z } from 'zod';

const commaSeparatedSchema = z.string().transform(value =>
  value
    .split(',')
    .map(item => item.trim())
    .filter(Boolean)
);

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).describe('PostgreSQL connection URL'),
    STEADYKIN_SECRET: z.string().min(32).describe('Key for sign-in code hashes and signed URLs'),
    STEADYKIN_PUBLIC_URL: httpUrlSchema.describe('URL at which clients reach this server'),
    STEADYKIN_SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('SMTP server for outgoing mail'),
    STEADYKIN_MAIL_FROM: z.string().describe('From address of outgoing mail'),
    STEADYKIN_SUPPORT_EMAIL: z.email().optional().describe('Recipient of the contact form'),
    HOST: z.string().default('127.0.0.1').describe('Interface to listen on'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('Port to listen on'),
    STEADYKIN_MEDIA_DIR: z.string().default('.data/media').describe('Directory for uploads'),
    STEADYKIN_DATABASE_POOL_SIZE: z.coerce
      .number()
      .int()
      .min(4)
      .default(12)
      .describe('Connections per process'),
    STEADYKIN_REQUESTS_PER_MINUTE: z.coerce
      .number()
      .int()
      .min(1)
      .default(3000)
      .describe('Requests per user or client, in each process'),
    STEADYKIN_TRUSTED_PROXIES: commaSeparatedSchema
      .default([])
      .describe('Addresses or CIDR ranges whose X-Forwarded-For is trusted'),
    STEADYKIN_ALLOWED_ORIGINS: commaSeparatedSchema
      .default([])
      .describe('Browser origins that may call the API'),
    STEADYKIN_LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info')
      .describe('Minimum log level'),
    STEADYKIN_CHAT_URL: httpUrlSchema.optional().describe('Base URL of the chat server'),
    STEADYKIN_CHAT_MODEL: commaSeparatedSchema
      .default(['default'])
      .describe('Primary chat model, then fallbacks in order'),
    STEADYKIN_CHAT_KEY: z.string().optional().describe('API key of the chat server'),
    STEADYKIN_CHAT_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .min(1)
      .default(20_000)
      .describe('Longest wait for the next chunk'),
    STEADYKIN_TRANSCRIPTION_URL: httpUrlSchema
      .optional()
      .describe('Base URL of the transcription server'),
    STEADYKIN_TRANSCRIPTION_MODEL: z.string().default('default').describe('Transcription model'),
    STEADYKIN_VAD_MODEL_PATH: z.string().optional().describe('Path of the Silero VAD v6 ONNX file'),
    STEADYKIN_MAX_TRANSCRIBED_CALLS: z.coerce
      .number()
      .int()
      .min(1)
      .default(20)
      .describe('Calls that one process transcribes at once'),
    STEADYKIN_SPEECH_URL: httpUrlSchema.optional().describe('Base URL of the speech server'),
    STEADYKIN_SPEECH_MODEL: z.string().default('default').describe('Speech model'),
    STEADYKIN_SPEECH_VOICE: z.string().default('default').describe('Voice of the speech model'),
    STEADYKIN_SHIPPING_COUNTRIES: commaSeparatedSchema
      .pipe(z.array(countrySchema))
      .default(['US'])
      .describe('Countries that the store ships to'),
    STEADYKIN_SHIPPING_FEE_MINOR: z.coerce
      .number()
      .int()
      .min(0)
      .default(0)
      .describe('Shipping fee per order, in minor units'),
  })
  .refine(config => !config.STEADYKIN_TRANSCRIPTION_URL || config.STEADYKIN_VAD_MODEL_PATH, {
    path: ['STEADYKIN_VAD_MODEL_PATH'],
    message: 'is required with STEADYKIN_TRANSCRIPTION_URL',
  });

const chatConfigSchema = z.object(configSchema.shape).pick({
  STEADYKIN_CHAT_URL: true,
  STEADYKIN_CHAT_MODEL: true,
  STEADYKIN_CHAT_KEY: true,
  STEADYKIN_CHAT_TIMEOUT_MS: true,
});

export type ChatConfig = z.infer<typeof chatConfigSchema>;
export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid variable, and no value. */
function parseEnvironment<Result>(schema: z.ZodType<Result>, environment: Environment): Result {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `${name}: ${issue.message}` : `${name} is missing`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseChatConfig(environment: Environment): ChatConfig {
  return parseEnvironment(chatConfigSchema, environment);
}
