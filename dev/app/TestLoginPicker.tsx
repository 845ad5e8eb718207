import Button from "@tallyway/mobile/src/components/ui/Button";
import ChoiceSheet from "@tallyway/mobile/src/components/ui/ChoiceSheet";
import type { SignInAccessoryProps } from "@tallyway/mobile/src/dependencies";
import { useState, type ReactElement } from "react";
import accounts from "../seed/accounts.json";

const OPTIONS = accounts.users.map((user) => ({
  value: user.email,
  label: user.display_name,
  description: `${user.company_name}, ${user.role}`,
}));

export default function TestLoginPicker({ submitCredentials }: SignInAccessoryProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectUser(email: string): void {
    const user = accounts.users.find((candidate) => candidate.email === email);
    if (user) submitCredentials({ email, password: user.password });
  }

  return (
    <>
      <Button variant="secondary" icon="flask-outline" label="Test logins" onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        isVisible={isOpen}
        title="Test logins"
        options={OPTIONS}
        value={null}
        onChange={selectUser}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
