export { ProfileOverview as default } from "@/lib/components/profile/profile";
