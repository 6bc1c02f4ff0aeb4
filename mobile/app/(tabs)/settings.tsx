import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LeaveGroupButton } from '../../components/settings/LeaveGroupButton';
import { MembershipForm } from '../../components/settings/MembershipForm';
import { RefusalNotice } from '../../components/settings/RefusalNotice';
import { TabHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useApp } from '../../lib/hooks/useApp';

export default function SettingsRoute(): ReactElement {
  const { settings } = useApp();
  const { groupCode, liveSharing } = useStore(settings);
  return (
    <Screen
      header={
        <TabHeader
          title="Settings"
          subtitle={groupCode ? `In group ${groupCode}` : 'Not in a group'}
        />
      }
      isInTabs
    >
      <RefusalNotice />
      <MembershipForm />
      <SectionLabel title="Your rounds" />
      <SwitchRow
        label="Live sharing"
        description="Sends your group the names, course, hole winners and match status. Never stakes, handicaps or gross scores."
        value={liveSharing}
        onChange={(isOn) => settings.setState({ liveSharing: isOn })}
      />
      {liveSharing && groupCode === null && (
        <Notice icon="information-circle" message="Nothing is shared until you join a group." />
      )}
      {groupCode !== null && <LeaveGroupButton groupCode={groupCode} />}
    </Screen>
  );
}
