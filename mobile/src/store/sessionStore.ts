import type { Carrier, LicenceFlags, Principal } from "@tallyway/domain/model/companies";
import type { UserProfile, UserStatus } from "@tallyway/domain/model/users";
import { useState } from "react";
import { create } from "zustand";

export interface Account {
  uid: string;
  email: string;
}

export interface SessionState {
  /** `unavailable`: signed in, with no stored profile and no answer from the server yet. */
  status: "loading" | "signed_out" | "unavailable" | "no_profile" | UserStatus;
  account: Account | null;
  profile: UserProfile | null;
  carrier: Carrier | null;
  principals: Record<string, Principal>;
}

export const useSessionStore = create<SessionState>(() => ({
  status: "loading",
  account: null,
  profile: null,
  carrier: null,
  principals: {},
}));

/** For components that mount with a profile. It stays available while they unmount after a sign-out. */
export function useProfile(): UserProfile {
  const currentProfile = useSessionStore((state) => state.profile);
  const [initialProfile] = useState(currentProfile);
  const profile = currentProfile ?? initialProfile;
  if (!profile) throw new Error("useProfile requires a session with a profile");
  return profile;
}

/** Returns null until the principal is known. */
export function useLicenceFlags(principalId: string | null | undefined): LicenceFlags | null {
  return useSessionStore((state) => state.principals[principalId ?? ""]?.licence_flags ?? null);
}
