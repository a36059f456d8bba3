export { Achievements as default } from "@/lib/components/profile/achievements";
