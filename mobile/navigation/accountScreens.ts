import { ContributionsScreen } from '@/screens/ContributionsScreen';
import { DisplayNameScreen } from '@/screens/DisplayNameScreen';
import { ReplyFormScreen } from '@/screens/ReplyFormScreen';
import { ReportFormScreen } from '@/screens/ReportFormScreen';
import { SavedPointsScreen } from '@/screens/SavedPointsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SubmissionFormScreen } from '@/screens/SubmissionFormScreen';
import { ThreadFormScreen } from '@/screens/ThreadFormScreen';
import { ThreadScreen } from '@/screens/ThreadScreen';
import { ThreadsScreen } from '@/screens/ThreadsScreen';

export const accountScreens = {
  SignIn: SignInScreen,
  DisplayName: DisplayNameScreen,
  SavedPoints: SavedPointsScreen,
  Contributions: ContributionsScreen,
  SubmissionForm: SubmissionFormScreen,
  ReportForm: ReportFormScreen,
  Threads: ThreadsScreen,
  Thread: ThreadScreen,
  ThreadForm: ThreadFormScreen,
  ReplyForm: ReplyFormScreen,
};
