<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:pathData="M120,88 H168 A32,32 0 0 1 200,120 V168 A32,32 0 0 1 168,200 H120 A32,32 0 0 1 88,168 V120 A32,32 0 0 1 120,88 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#0084FF"
                android:startX="88"
                android:startY="88"
                android:endColor="#1BD0C4"
                android:endX="200"
                android:endY="200" />
        </aapt:attr>
    </path>
    <group
        android:scaleX="2.8"
        android:scaleY="2.8"
        android:translateX="144"
        android:translateY="144">
        <group android:rotation="45">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="135">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="225">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="315">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
    </group>
</vector>
