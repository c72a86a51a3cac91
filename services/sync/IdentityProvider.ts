import { z } from 'zod';

export const tokensSchema = z.object({
  idToken: z.string(),
  /** Present where the provider allows silent renewal. */
  renewal: z.object({ refreshToken: z.string(), dueAt: z.number() }).optional(),
});

export type Tokens = z.infer<typeof tokensSchema>;

export interface IdentityProvider {
  /** Shown to the user, and stored with the tokens. */
  readonly name: string;
  /** Resolves to null when the user backs out. */
  signIn(): Promise<Tokens | null>;
  /** Resolves to null when the provider has withdrawn the grant. */
  renew?(refreshToken: string): Promise<Tokens | null>;
}
