export { Onboarding as default } from "@/lib/components/onboarding/onboarding";
