export { DailyPlanForm as default } from "@/lib/components/profile/daily-plan";
