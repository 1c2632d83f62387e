import { HealthPermissionPage } from '../components/HealthPermissionPage';
import { MotionPermissionPage } from '../components/MotionPermissionPage';
import { ProfilePage } from '../components/ProfilePage';
import { WelcomePage } from '../components/WelcomePage';
import { useOnboardingFlow } from '../hooks/useOnboardingFlow';
import { useProfileForm } from '../hooks/useProfileForm';

export function OnboardingScreen() {
  const { pageName, pageNavigation, completeFlow } = useOnboardingFlow();
  // The form outlives its page, so Back keeps the typed values.
  const profileForm = useProfileForm();

  switch (pageName) {
    case 'welcome':
      return <WelcomePage pageNavigation={pageNavigation} />;
    case 'health':
      return <HealthPermissionPage pageNavigation={pageNavigation} />;
    case 'motion':
      return <MotionPermissionPage pageNavigation={pageNavigation} />;
    case 'profile':
      return (
        <ProfilePage pageNavigation={pageNavigation} form={profileForm} onSubmit={completeFlow} />
      );
  }
}
